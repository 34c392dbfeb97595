import { ApiError } from '@/domain/api/errors';
import { subMinutes } from 'date-fns/subMinutes';
import { z } from 'zod';
import { readVariable } from '../runtime/providerConfiguration';
import type { ServerServices } from '../runtime/services';
import { CHALLENGE_LIFETIME_MINUTES } from './challenges';

export async function verifyIntegrityToken(
  { attestationGateway, getNow }: ServerServices,
  challenge: string,
  integrityToken: string,
): Promise<void> {
  const packageName = readVariable('ANDROID_PACKAGE_NAME', z.string().min(1));
  const acceptedVerdictSchema = z.object({
    requestDetails: z.object({
      requestPackageName: z.literal(packageName),
      requestHash: z.literal(challenge),
      timestampMillis: z.coerce
        .number()
        .min(subMinutes(getNow(), CHALLENGE_LIFETIME_MINUTES).getTime()),
    }),
    appIntegrity: z.object({ appRecognitionVerdict: z.literal('PLAY_RECOGNIZED') }),
    deviceIntegrity: z.object({
      deviceRecognitionVerdict: z
        .array(z.string())
        .refine((labels) => labels.includes('MEETS_DEVICE_INTEGRITY')),
    }),
  });

  const verdict = await attestationGateway.decodeIntegrityToken(packageName, integrityToken);
  const { error } = acceptedVerdictSchema.safeParse(verdict);
  if (error) {
    const fieldNames = error.issues.map(({ path }) => path.join('.')).join(', ');
    throw new ApiError('device-rejected', `the verdict has unaccepted values in: ${fieldNames}`);
  }
}
