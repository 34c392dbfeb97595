import { convertToApiError } from '@/shared/firebase/convertToApiError';
import { i18n } from './i18n';

/** Returns what the user reads for any thrown error. */
export function translateError(error: unknown): string {
  const { code, values } = convertToApiError(error);
  return i18n.t(`errors.${code}`, { replace: values });
}

/** Returns what the user reads for a zod issue or a react-hook-form field error. */
export function translateIssue(issue: { message?: string } | undefined): string | undefined {
  if (!issue) return undefined;
  return i18n.t(`validation.${issue.message}`, { defaultValue: i18n.t('errors.invalid-input') });
}
