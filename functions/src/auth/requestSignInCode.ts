import { requestSignInCodeContract } from '@/domain/auth/emailCode';
import { SMTP_PASSWORD_SECRET } from '../mail/smtpMailer';
import { allowSignedOut } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getClientIp } from '../runtime/clientIp';
import { HASH_KEY_SECRET } from '../runtime/keyedHash';
import { sendEmailCode } from './sendEmailCode';

export const requestSignInCode = defineCallable({
  contract: requestSignInCodeContract,
  checkAccess: allowSignedOut,
  dailyLimit: 20,
  options: { secrets: [HASH_KEY_SECRET, SMTP_PASSWORD_SECRET] },
  async handle({ services, input, headers }) {
    await sendEmailCode(services, { ...input, userId: null, clientIp: getClientIp(headers) });
    return null;
  },
});
