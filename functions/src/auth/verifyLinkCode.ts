import { ApiError } from '@/domain/api/errors';
import { verifyLinkCodeContract } from '@/domain/auth/emailCode';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { consumeEmailCode, isRepeatedAttempt } from './emailCodes';
import { markProfileVerified, resolveEmailAccount } from './emailOwnership';
import { requireUnlinkedUser } from './requireUnlinkedUser';

export const verifyLinkCode = defineCallable({
  contract: verifyLinkCodeContract,
  checkAccess: async (identity, services) => ({
    ...(await requireActiveUser(identity, services)),
    identity,
  }),
  dailyLimit: 100,
  async handle({ services, caller, input, markAsRetry }) {
    const { email } = input;
    const attempt = { ...input, userId: caller.id };
    // A link revokes the session, so after a lost response only a repetition can obtain the new one.
    if (await isRepeatedAttempt(services, attempt)) markAsRetry();
    else await requireUnlinkedUser(caller.identity, services);
    await consumeEmailCode(services, attempt);

    const ownerId = await resolveEmailAccount(services, email);
    if (caller.emailVerified && ownerId !== caller.id) {
      throw new ApiError('email-already-linked', `uid (${caller.id}) has another e-mail address`);
    }
    if (ownerId === null) await services.auth.updateUser(caller.id, { email, emailVerified: true });
    const uid = ownerId ?? caller.id;
    await markProfileVerified(services, uid);

    const customToken = await services.auth.createCustomToken(uid);
    return { status: uid === caller.id ? 'linked' : 'taken', customToken } as const;
  },
});
