import { z } from 'zod';
import { convertToHalfWidth } from '../text/typedInput';
import { languageSchema } from '../users/settings';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_INTERVAL_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;

function normalizeEmail(text: string): string {
  // A Japanese input method turns the full stop and hyphen keys into these characters.
  const punctuated = text.replaceAll('。', '.').replace(/[ー−‐]/g, '-');
  return convertToHalfWidth(punctuated).trim().toLowerCase();
}

/** Exactly one address, in its canonical form. */
export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, { error: 'emailRequired', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: 'emailInvalid', abort: true })
  .refine((email) => email.split('@').length <= 2, { error: 'emailMultiple', abort: true })
  .regex(z.regexes.email, 'emailInvalid');

export function normalizeCode(text: string): string {
  return convertToHalfWidth(text).replace(/[\s-]/g, '');
}

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'codeInvalid');

const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const codeAttemptSchema = z.object({ email: emailSchema, code: codeSchema });
export type CodeAttempt = z.infer<typeof codeAttemptSchema>;

export const requestSignInCodeContract = {
  name: 'requestSignInCode',
  group: 'emailApi' as const,
  input: codeRequestSchema,
  output: z.null(),
};

export const verifySignInCodeContract = {
  name: 'verifySignInCode',
  group: 'emailApi' as const,
  input: codeAttemptSchema,
  output: z.object({ customToken: z.string() }),
};

export const requestLinkCodeContract = {
  name: 'requestLinkCode',
  group: 'emailApi' as const,
  input: codeRequestSchema,
  output: z.null(),
};

export const verifyLinkCodeContract = {
  name: 'verifyLinkCode',
  group: 'emailApi' as const,
  input: codeAttemptSchema,
  /** `customToken` signs in to the account that has the address: another one if it is `taken`. */
  output: z.object({ status: z.enum(['linked', 'taken']), customToken: z.string() }),
};
