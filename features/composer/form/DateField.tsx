import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getActivityDateRange, isDateInRange } from '@/domain/posts/activityDate';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { formatDay } from '@/shared/i18n/format';
import { useServices } from '@/shared/services/appServices';
import { getNow } from '@/shared/time/clock';
import { useNow } from '@/shared/time/useNow';
import { StaleDateNotice } from '../newPost/StaleDateNotice';
import type { PostFieldProps } from './postForm';

export function DateField({
  control,
  composedAt,
}: PostFieldProps & { composedAt: Date | null }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'activityDate' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const now = useNow();
  const today = getJstDate(now);
  const range = getActivityDateRange(composedAt ?? now);
  const isOutOfRange = fieldState.invalid || !isDateInRange(field.value, range);
  const isStaleDraftDate = composedAt === null && !fieldState.isDirty && field.value !== today;

  function formatLabel(): string {
    const date = formatDay(field.value, now);
    if (field.value === today) return t('composer.today', { date });
    return field.value === shiftDate(today, -1) ? t('composer.yesterday', { date }) : date;
  }

  return (
    <>
      <LinkRow
        icon="calendar"
        fieldName={t('composer.date')}
        label={formatLabel()}
        onPress={() => setIsPickerVisible(true)}
      />
      {(isStaleDraftDate || isOutOfRange) && (
        <StaleDateNotice
          isOutOfRange={isOutOfRange}
          onUseToday={() => field.onChange(getJstDate(getNow()))}
        />
      )}
      <DatePicker
        isVisible={isPickerVisible}
        title={t('composer.date')}
        date={field.value}
        range={range}
        onSelect={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
