import { ApiError } from '@/domain/api/errors';
import type { IssuedToken } from '@/domain/auth/attestation';
import type { playintegrity_v1 } from '@googleapis/playintegrity';
import type { App } from 'firebase-admin/app';
import { z } from 'zod';
import { readVariable } from '../runtime/providerConfiguration';

const PLAY_INTEGRITY_SCOPE = 'https://www.googleapis.com/auth/playintegrity';
const DECODE_TIMEOUT_MS = 10_000;

const httpErrorSchema = z.object({ status: z.number() });

/** The two Google APIs behind the genuine-app check. */
export interface AttestationGateway {
  createAppCheckToken(ttlMillis: number): Promise<IssuedToken>;
  /** Resolves to Play Integrity's verdict, unchecked. */
  decodeIntegrityToken(packageName: string, integrityToken: string): Promise<unknown>;
}

export function createAttestationGateway(
  app: App,
  playOptions?: Pick<playintegrity_v1.Options, 'auth' | 'rootUrl'>,
): AttestationGateway {
  return {
    async createAppCheckToken(ttlMillis) {
      const appId = readVariable('APP_CHECK_APP_ID', z.string().min(1));
      const { getAppCheck } = await import('firebase-admin/app-check');
      return getAppCheck(app).createToken(appId, { ttlMillis });
    },

    async decodeIntegrityToken(packageName, integrityToken) {
      const { auth, playintegrity } = await import('@googleapis/playintegrity');
      const client = playintegrity({
        version: 'v1',
        auth: new auth.GoogleAuth({ scopes: PLAY_INTEGRITY_SCOPE }),
        timeout: DECODE_TIMEOUT_MS,
        ...playOptions,
      });
      try {
        const { data } = await client.v1.decodeIntegrityToken({
          packageName,
          requestBody: { integrityToken },
        });
        return data.tokenPayloadExternal;
      } catch (error) {
        // Only a 400 concerns the token. An outage or a used-up quota must not reject the device.
        const status = httpErrorSchema.safeParse(error).data?.status;
        throw new ApiError(
          status === 400 ? 'device-rejected' : 'provider-unavailable',
          `decodeIntegrityToken failed with status (${status}): ${String(error)}`,
        );
      }
    },
  };
}
