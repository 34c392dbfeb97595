import { requestLinkCodeContract } from '@/domain/auth/emailCode';
import { SMTP_PASSWORD_SECRET } from '../mail/smtpMailer';
import { defineCallable } from '../runtime/callable';
import { getClientIp } from '../runtime/clientIp';
import { HASH_KEY_SECRET } from '../runtime/keyedHash';
import { requireUnlinkedUser } from './requireUnlinkedUser';
import { sendEmailCode } from './sendEmailCode';

export const requestLinkCode = defineCallable({
  contract: requestLinkCodeContract,
  checkAccess: requireUnlinkedUser,
  dailyLimit: 20,
  options: { secrets: [HASH_KEY_SECRET, SMTP_PASSWORD_SECRET] },
  async handle({ services, caller, input, headers }) {
    await sendEmailCode(services, { ...input, userId: caller.id, clientIp: getClientIp(headers) });
    return null;
  },
});
