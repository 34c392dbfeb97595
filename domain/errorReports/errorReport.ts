import { z } from 'zod';

const MAX_FIELD_LENGTH = 300;
const MAX_FRAME_COUNT = 15;
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

const fieldSchema = z
  .string()
  .max(MAX_FIELD_LENGTH, { abort: true })
  .regex(/^[ -~]*$/);

/** Has no `message`, because parsers and SDKs quote their input in it, which can be a user's text. */
export const errorReportSchema = z.object({
  /** The operation that failed. */
  source: fieldSchema,
  name: fieldSchema,
  code: fieldSchema,
  frames: z.array(fieldSchema).max(MAX_FRAME_COUNT),
  /** The app's version, the platform and the platform's version. */
  build: fieldSchema,
});
export type ErrorReport = z.infer<typeof errorReportSchema>;

export const logErrorReportContract = {
  name: 'logErrorReport',
  // Its quota per IP address needs this group's hash key.
  group: 'emailApi' as const,
  input: errorReportSchema,
  output: z.null(),
};

export function buildErrorReport(error: unknown, source: string, build: string): ErrorReport {
  const origin = { source: sanitizeField(source), build: sanitizeField(build) };
  if (!(error instanceof Error)) return { ...origin, name: typeof error, code: '', frames: [] };

  // A stack starts with the message, whose lines could resemble frames.
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.filter((line) => STACK_FRAME.test(line)).slice(0, MAX_FRAME_COUNT);
  return {
    ...origin,
    name: sanitizeField(error.name),
    code: sanitizeField(getErrorCode(error)),
    frames: frames.map(sanitizeField),
  };
}

function getErrorCode(error: Error): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, code }) => `${String(path[0] ?? '')}:${code}`).join();
  }
  return 'code' in error ? String(error.code) : '';
}

function sanitizeField(text: string): string {
  return text
    .replace(/[^ -~]/g, '')
    .trim()
    .slice(0, MAX_FIELD_LENGTH);
}
