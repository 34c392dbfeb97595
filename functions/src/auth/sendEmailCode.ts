import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type CodeRequest } from '@/domain/auth/emailCode';
import { secondsInHour } from 'date-fns/constants';
import { consumeQuotas, refundQuotas, type Quota } from '../runtime/quotas';
import type { ServerServices } from '../runtime/services';
import { buildCodeMail } from './buildCodeMail';
import { buildResendQuota, saveEmailCode } from './emailCodes';

const HOURLY_CODES_PER_ADDRESS = 5;
// A mobile carrier or an event's Wi-Fi puts many phones behind one IP address.
const HOURLY_CODES_PER_IP = 60;

const HOURLY_QUOTA = { windowSeconds: secondsInHour, errorCode: 'code-requests-exceeded' } as const;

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
  const ipQuota = {
    ...HOURLY_QUOTA,
    name: 'codes-per-ip',
    subject: clientIp,
    limit: HOURLY_CODES_PER_IP,
  };
  const addressQuotas = buildAddressQuotas(email, userId);
  await consumeQuotas(services, [...addressQuotas, ipQuota]);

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

function buildAddressQuotas(email: string, userId: string | null): Quota[] {
  return [
    buildResendQuota({ email, userId }),
    { ...HOURLY_QUOTA, name: 'codes-per-address', subject: email, limit: HOURLY_CODES_PER_ADDRESS },
  ];
}
