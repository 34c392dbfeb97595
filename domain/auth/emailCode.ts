import { z } from 'zod';
import { idSchema } from '../documents';
import { normalizeTypedValue } from '../text/typedInput';
import { languageSchema } from '../users/settings';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_INTERVAL_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;
/** Japanese carriers once issued such addresses. They are invalid, and mail servers reject them. */
const MISPLACED_DOT = /^\..*@|\.\..*@|\.@/;
/** The one number of a pasted sentence, such as the mail's subject. */
const LABELLED_CODE = new RegExp(`^\\D*(\\d{${CODE_LENGTH}})\\D*$`);

function normalizeEmail(text: string): string {
  // A Japanese input method turns the full stop and hyphen keys into these characters.
  const punctuated = text.replaceAll('。', '.').replace(/[ー−‐]/g, '-');
  return normalizeTypedValue(punctuated).toLowerCase();
}

/** Exactly one address, in its canonical form. */
export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, { error: 'emailRequired', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: 'emailInvalid', abort: true })
  .refine((email) => email.split('@').length <= 2, { error: 'emailMultiple', abort: true })
  .refine((email) => !MISPLACED_DOT.test(email), { error: 'emailMisplacedDot', abort: true })
  .regex(z.regexes.email, 'emailInvalid');

export function normalizeCode(text: string): string {
  const compactText = normalizeTypedValue(text).replace(/[\s-]/g, '');
  return LABELLED_CODE.exec(compactText)?.[1] ?? compactText;
}

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'codeInvalid');

const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const codeAttemptSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  /** A secret of the device. Only a request that repeats it can repeat a used code. */
  requestId: idSchema.optional(),
});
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
