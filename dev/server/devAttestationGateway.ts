import { ApiError } from '@/domain/api/errors';
import type { AttestationGateway } from '@/functions/src/attestation/attestationGateway';

function rejectRequest(): Promise<never> {
  return Promise.reject(new ApiError('provider-unavailable', 'a local stack calls no Google API'));
}

/** The dev app has a fixed App Check token, and sends no proof. */
export const DEV_ATTESTATION_GATEWAY: AttestationGateway = {
  createAppCheckToken: rejectRequest,
  decodeIntegrityToken: rejectRequest,
};
