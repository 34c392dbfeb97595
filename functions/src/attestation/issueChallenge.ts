import { issueChallengeContract } from '@/domain/auth/attestation';
import { secondsInHour } from 'date-fns/constants';
import { getClientIp } from '../runtime/clientIp';
import { defineJsonEndpoint } from '../runtime/jsonEndpoint';
import { HASH_KEY_SECRET } from '../runtime/keyedHash';
import { consumeQuotas } from '../runtime/quotas';
import { createChallenge } from './challenges';

const IP_QUOTA = {
  name: 'challenges-per-ip',
  limit: 600,
  windowSeconds: secondsInHour,
  errorCode: 'rate-limited',
} as const;

export const issueChallenge = defineJsonEndpoint({
  contract: issueChallengeContract,
  options: { secrets: [HASH_KEY_SECRET] },
  async handle({ services, headers }) {
    await consumeQuotas(services, [{ ...IP_QUOTA, subject: getClientIp(headers) }]);
    return { challenge: await createChallenge(services) };
  },
});
