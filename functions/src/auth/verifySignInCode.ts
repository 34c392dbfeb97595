import { verifySignInCodeContract } from '@/domain/auth/emailCode';
import { allowSignedOut } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { consumeEmailCode } from './emailCodes';
import { markProfileVerified, resolveEmailOwner } from './emailOwnership';

export const verifySignInCode = defineCallable({
  contract: verifySignInCodeContract,
  checkAccess: allowSignedOut,
  dailyLimit: 100,
  async handle({ services, input: { email, code, requestId } }) {
    await consumeEmailCode(services, { email, code, requestId, userId: null });

    const ownerId = await resolveEmailOwner(services, email);
    const uid = ownerId ?? (await services.auth.createUser({ email, emailVerified: true })).uid;
    // Completes a link that was interrupted between its writes to Auth and to the profile.
    await markProfileVerified(services, uid);
    return { customToken: await services.auth.createCustomToken(uid) };
  },
});
