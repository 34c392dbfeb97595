import { getAccountStatusContract } from '@/domain/auth/accountStatus';
import { USERS } from '@/domain/users/user';
import { allowSignedOut } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument } from '../runtime/database';

export const getAccountStatus = defineCallable({
  contract: getAccountStatusContract,
  checkAccess: allowSignedOut,
  dailyLimit: 100,
  async handle({ services, input: { userId } }) {
    const user = await fetchDocument(services, USERS, userId);
    if (user?.status === 'deleted') return { status: 'deleted' } as const;
    return { status: user?.emailVerified ? 'linked' : 'unlinked' } as const;
  },
});
