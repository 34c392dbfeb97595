import type * as AppIntegrity from '@expo/app-integrity';
import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import type { IssuedToken } from '@/domain/auth/attestation';
import { requestAppCheckToken } from './requestAppCheckToken';

/** Errors that last until the user installs or updates something. The others are transient. */
const unsupportedDeviceErrorSchema = z.object({
  code: z.enum([
    'ERR_APP_INTEGRITY_API_NOT_AVAILABLE',
    'ERR_APP_INTEGRITY_APP_NOT_INSTALLED',
    'ERR_APP_INTEGRITY_APP_UID_MISMATCH',
    'ERR_APP_INTEGRITY_PLAY_SERVICES_NOT_FOUND',
    'ERR_APP_INTEGRITY_PLAY_SERVICES_OUTDATED',
    'ERR_APP_INTEGRITY_PLAY_STORE_NOT_FOUND',
    'ERR_APP_INTEGRITY_PLAY_STORE_OUTDATED',
  ]),
});

interface AndroidAttestationOptions {
  integrity: typeof AppIntegrity;
  functionsUrl: string;
  projectNumber: string;
}

export async function attestAndroidDevice({
  integrity,
  functionsUrl,
  projectNumber,
}: AndroidAttestationOptions): Promise<IssuedToken> {
  try {
    await integrity.prepareIntegrityTokenProviderAsync(projectNumber);
    return await requestAppCheckToken(functionsUrl, async (challenge) => ({
      kind: 'play-integrity',
      integrityToken: await integrity.requestIntegrityCheckAsync(challenge),
    }));
  } catch (error) {
    const code = unsupportedDeviceErrorSchema.safeParse(error).data?.code;
    throw code
      ? new ApiError('device-rejected', `Play Integrity failed with code (${code})`)
      : error;
  }
}
