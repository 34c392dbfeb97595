import { ApiError } from '@/domain/api/errors';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { readProviderConfiguration } from '../runtime/providerConfiguration';
import type { Mailer } from './mailer';

export const SMTP_PASSWORD_SECRET = 'SMTP_PASSWORD';

const IMPLICIT_TLS_PORT = 465;

// nodemailer's defaults are minutes long, and the app gives a callable 30 seconds.
const TIMEOUTS_MS = {
  dnsTimeout: 5_000,
  connectionTimeout: 5_000,
  greetingTimeout: 8_000,
  socketTimeout: 10_000,
};

const environmentSchema = z.object({
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().positive(),
  SMTP_USER: z.string().min(1),
  [SMTP_PASSWORD_SECRET]: z.string().min(1),
  MAIL_FROM_ADDRESS: z.email(),
});

// An SMTP error's other fields quote the recipient, who must not appear in a log.
const loggedErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial();

interface SmtpConfiguration {
  fromAddress: string;
  host: string;
  port: number;
  secure?: boolean;
  requireTLS?: boolean;
  auth?: { user: string; pass: string };
}

export function readSmtpConfiguration(): SmtpConfiguration {
  const environment = readProviderConfiguration(environmentSchema);
  return {
    fromAddress: environment.MAIL_FROM_ADDRESS,
    host: environment.SMTP_HOST,
    port: environment.SMTP_PORT,
    secure: environment.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user: environment.SMTP_USER, pass: environment.SMTP_PASSWORD },
  };
}

export function createSmtpMailer(getConfiguration: () => SmtpConfiguration): Mailer {
  return {
    async sendMail(mail) {
      const { fromAddress, ...connection } = getConfiguration();
      const { createTransport } = await import('nodemailer');
      try {
        await createTransport({ ...TIMEOUTS_MS, ...connection }).sendMail({
          ...mail,
          from: { name: 'Ichizen', address: fromAddress },
        });
      } catch (error) {
        logger.error('SMTP delivery failed', loggedErrorSchema.safeParse(error).data);
        throw new ApiError('mail-not-sent', 'the SMTP server did not accept the mail');
      }
    },
  };
}
