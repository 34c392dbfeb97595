import { requestSignInCodeContract } from '@/domain/auth/emailCode';
import { allowSignedOut } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getClientIp } from '../runtime/clientIp';
import { sendEmailCode } from './sendEmailCode';

export const requestSignInCode = defineCallable({
  contract: requestSignInCodeContract,
  checkAccess: allowSignedOut,
  dailyLimit: 20,
  handle: ({ services, input, headers }) =>
    sendEmailCode(services, { ...input, userId: null, clientIp: getClientIp(headers) }),
});
