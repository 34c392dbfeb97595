import { verifyLinkCodeContract } from '@/domain/auth/emailCode';
import { defineCallable } from '../runtime/callable';
import { consumeEmailCode } from './emailCodes';
import { markProfileVerified, resolveEmailOwner } from './emailOwnership';
import { requireUnlinkedUser } from './requireUnlinkedUser';

export const verifyLinkCode = defineCallable({
  contract: verifyLinkCodeContract,
  checkAccess: requireUnlinkedUser,
  dailyLimit: 100,
  async handle({ services, caller, input: { email, code } }) {
    await consumeEmailCode(services, { email, code, userId: caller.id });

    const ownerId = await resolveEmailOwner(services, email);
    if (ownerId === null) await services.auth.updateUser(caller.id, { email, emailVerified: true });
    const uid = ownerId ?? caller.id;
    await markProfileVerified(services, uid);

    const customToken = await services.auth.createCustomToken(uid);
    return { status: uid === caller.id ? 'linked' : 'taken', customToken } as const;
  },
});
