import { i18n } from '@/shared/i18n/i18n';

/** Formats `position` as an ordinal, such as "22nd". */
export function formatPosition(position: number): string {
  return i18n.t('ranking.position', { count: position, ordinal: true });
}
