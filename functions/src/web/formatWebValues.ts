import { getJstDayStart } from '@/domain/time/calendar';
import type { Language } from '@/domain/users/settings';

const FORMATS = {
  en: { locale: 'en-GB', hourUnit: ' h', minuteUnit: ' min', separator: ' ' },
  ja: { locale: 'ja-JP', hourUnit: '時間', minuteUnit: '分', separator: '' },
};

/** Formats a `YYYY-MM-DD` date. */
export function formatWebDate(date: string, language: Language): string {
  return getJstDayStart(date).toLocaleDateString(FORMATS[language].locale, {
    dateStyle: 'long',
    timeZone: 'Asia/Tokyo',
  });
}

export function formatWebDuration(totalMinutes: number, language: Language): string {
  const { hourUnit, minuteUnit, separator } = FORMATS[language];
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours}${hourUnit}`, minutes > 0 && `${minutes}${minuteUnit}`]
    .filter(Boolean)
    .join(separator);
}
