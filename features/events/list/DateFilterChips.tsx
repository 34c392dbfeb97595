import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { getStartDateRange } from '@/domain/events/schedule';
import { Chip } from '@/shared/components/ui/Chip';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useNow } from '@/shared/time/useNow';
import { DATE_PRESETS, type DateFilter } from './dateFilter';

interface DateFilterChipsProps {
  filter: DateFilter;
  onChange: (filter: DateFilter) => void;
}

export function DateFilterChips({ filter, onChange }: DateFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const now = useNow();
  const picker = useOverlay();
  const range = getStartDateRange(now);
  const title = t('events.dateFilter.title');
  const pickedDate = typeof filter === 'object' ? filter.date : null;

  return (
    <>
      <ScrollView
        role="radiogroup"
        aria-label={title}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`events.dateFilter.${preset}`)}
            isSelected={preset === filter}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          label={pickedDate ? formatDay(pickedDate, now) : t('events.dateFilter.pick')}
          isSelected={pickedDate !== null}
          onPress={picker.open}
        />
      </ScrollView>
      <DatePicker
        {...picker.props}
        title={title}
        date={pickedDate ?? range.firstDate}
        range={range}
        onSelect={(date) => onChange({ date })}
      />
    </>
  );
}
