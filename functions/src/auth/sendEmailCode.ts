import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type CodeRequest } from '@/domain/auth/emailCode';
import { secondsInHour } from 'date-fns/constants';
import { consumeQuotas, refundQuotas } from '../runtime/quotas';
import type { ServerServices } from '../runtime/services';
import { buildCodeMail } from './buildCodeMail';
import { buildResendQuota, saveEmailCode } from './emailCodes';

const HOURLY_QUOTA = { windowSeconds: secondsInHour, errorCode: 'code-requests-exceeded' } as const;
const ADDRESS_QUOTA = { ...HOURLY_QUOTA, name: 'codes-per-address', limit: 5 };
// A mobile carrier or an event's Wi-Fi puts many phones behind one IP address.
const IP_QUOTA = { ...HOURLY_QUOTA, name: 'codes-per-ip', limit: 60 };

interface CodeDelivery extends CodeRequest {
  /** The account that asks to link the address; `null` for a sign-in. */
  userId: string | null;
  clientIp: string;
}

/** Behaves the same whether or not the address has an account. */
export async function sendEmailCode(
  services: ServerServices,
  { email, language, userId, clientIp }: CodeDelivery,
): Promise<void> {
  const addressQuotas = [buildResendQuota({ email, userId }), { ...ADDRESS_QUOTA, subject: email }];
  await consumeQuotas(services, [...addressQuotas, { ...IP_QUOTA, subject: clientIp }]);

  const code = generateCode();
  const purpose = userId === null ? 'signIn' : 'link';
  try {
    await services.mailer.sendMail(buildCodeMail({ email, language, code, purpose }));
  } catch (error) {
    await refundQuotas(services, addressQuotas);
    throw error;
  }
  // Saving last keeps the earlier code valid through an outage, and an unsent one unguessable.
  await saveEmailCode(services, { email, userId, code });
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}
