import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getActivityDateRange, isDateInRange } from '@/domain/posts/activityDate';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { getNow } from '@/shared/time/clock';
import { useNow } from '@/shared/time/useNow';
import type { PostFieldProps } from './postForm';

export function DateField({
  control,
  composedAt,
}: PostFieldProps & { composedAt: Date | null }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'activityDate' });
  const picker = useOverlay();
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
        onPress={picker.open}
      />
      {(isStaleDraftDate || isOutOfRange) && (
        <StaleDateNotice
          isOutOfRange={isOutOfRange}
          onUseToday={() => field.onChange(getJstDate(getNow()))}
        />
      )}
      <DatePicker
        {...picker.props}
        title={t('composer.date')}
        date={field.value}
        range={range}
        onSelect={field.onChange}
      />
    </>
  );
}

interface StaleDateNoticeProps {
  isOutOfRange: boolean;
  onUseToday: () => void;
}

/** Flags a date that was set on an earlier day. Only the user changes it. */
function StaleDateNotice({ isOutOfRange, onUseToday }: StaleDateNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-3 px-3.5 pb-3">
      <View className="min-w-36 flex-1">
        {isOutOfRange ? (
          <InlineError message={t('composer.dateOutOfRange')} />
        ) : (
          <PhraseText variant="caption" color="points">
            {t('composer.dateCarriedOver')}
          </PhraseText>
        )}
      </View>
      <Button label={t('composer.useToday')} variant="soft" isCompact onPress={onUseToday} />
    </View>
  );
}
