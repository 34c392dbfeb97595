import { requestLinkCodeContract } from '@/domain/auth/emailCode';
import { defineCallable } from '../runtime/callable';
import { getClientIp } from '../runtime/clientIp';
import { requireUnlinkedUser } from './requireUnlinkedUser';
import { sendEmailCode } from './sendEmailCode';

export const requestLinkCode = defineCallable({
  contract: requestLinkCodeContract,
  checkAccess: requireUnlinkedUser,
  dailyLimit: 20,
  handle: ({ services, caller, input, headers }) =>
    sendEmailCode(services, { ...input, userId: caller.id, clientIp: getClientIp(headers) }),
});
