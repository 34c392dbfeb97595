import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStartDateRange } from '@/domain/events/schedule';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { SelectButton } from '@/shared/components/ui/SelectButton';
import { formatDay } from '@/shared/i18n/format';
import { useServices } from '@/shared/services/appServices';
import { useNow } from '@/shared/time/useNow';
import { DATE_PRESETS, type DateFilter } from './dateFilter';

interface DateFilterSelectProps {
  filter: DateFilter;
  onChange: (filter: DateFilter) => void;
}

export function DateFilterSelect({ filter, onChange }: DateFilterSelectProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const now = useNow();
  const [overlay, setOverlay] = useState<'menu' | 'picker' | null>(null);
  const range = getStartDateRange(now);
  const title = t('events.dateFilter.title');
  const presetActions = DATE_PRESETS.map((preset): ActionRowProps => ({
    icon: preset === filter ? 'checkmark' : 'calendar-clear-outline',
    label: t(`events.dateFilter.${preset}`),
    onPress: () => onChange(preset),
  }));

  return (
    <>
      <SelectButton
        icon="calendar"
        fieldName={title}
        value={
          typeof filter === 'object'
            ? formatDay(filter.date, now)
            : t(`events.dateFilter.${filter}`)
        }
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={title}
        actions={[
          ...presetActions,
          {
            icon: 'calendar',
            label: t('events.dateFilter.pick'),
            onPress: () => setOverlay('picker'),
          },
        ]}
        onClose={() => setOverlay(null)}
      />
      <DatePicker
        isVisible={overlay === 'picker'}
        title={title}
        date={typeof filter === 'object' ? filter.date : range.firstDate}
        range={range}
        onSelect={(date) => onChange({ date })}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
