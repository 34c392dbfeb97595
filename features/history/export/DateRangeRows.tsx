import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPeriodAt, getPeriodRange, PERIOD_KINDS, shiftPeriod } from '@/domain/history/period';
import { getActivityDateRange, type DateRange } from '@/domain/posts/activityDate';
import { getJstDate } from '@/domain/time/calendar';
import { useCurrentUser } from '@/shared/account/currentUser';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { i18n } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useNow } from '@/shared/time/useNow';
import { formatFullDate, formatPeriod, formatShortRange } from '../services/periodLabels';

// A school can ask for a period that starts before the account does.
const YEARS_BEFORE_ACCOUNT = 6;

interface DateRangeRowsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** A report's period: a common one, or two dates that appear as further rows. */
export function DateRangeRows({ range, onChange }: DateRangeRowsProps): ReactNode {
  const { t } = useTranslation();
  const presets = listPresets(useCurrentUser().createdAt, useNow());
  const sheet = useOverlay();
  const [isCustom, setIsCustom] = useState(false);
  const matchingPreset = presets.find(
    ({ value }) => value.firstDate === range.firstDate && value.lastDate === range.lastDate,
  );

  function selectPreset(presetRange: DateRange | null): void {
    setIsCustom(presetRange === null);
    if (presetRange) onChange(presetRange);
  }

  return (
    <>
      <LinkRow
        icon="calendar"
        label={t('activityReport.period')}
        value={formatShortRange(range)}
        onPress={sheet.open}
      />
      {isCustom && <DateRow field="firstDate" range={range} onChange={onChange} />}
      {isCustom && <DateRow field="lastDate" range={range} onChange={onChange} />}
      <OptionSheet
        {...sheet.props}
        title={t('activityReport.period')}
        options={[...presets, { value: null, label: t('activityReport.customRange') }]}
        selectedValue={isCustom ? null : (matchingPreset?.value ?? null)}
        onSelect={selectPreset}
      />
    </>
  );
}

function DateRow({
  field,
  range,
  onChange,
}: DateRangeRowsProps & { field: keyof DateRange }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const picker = useOverlay();
  const firstYear = getPeriodAt(useCurrentUser().createdAt).year - YEARS_BEFORE_ACCOUNT;
  const lastYear = getPeriodAt(useNow()).year + 1;

  /** A date beyond the other end moves that end too, as in a calendar app. */
  function selectDate(date: string): void {
    const nextRange = { ...range, [field]: date };
    onChange(
      nextRange.firstDate <= nextRange.lastDate ? nextRange : { firstDate: date, lastDate: date },
    );
  }

  return (
    <View className="border-t border-border">
      <LinkRow
        icon={field === 'firstDate' ? 'play' : 'flag'}
        label={t(`activityReport.${field}`)}
        value={formatFullDate(range[field])}
        onPress={picker.open}
      />
      <DatePicker
        {...picker.props}
        title={t(`activityReport.${field}`)}
        date={range[field]}
        range={{ firstDate: `${firstYear}-01-01`, lastDate: `${lastYear}-12-31` }}
        onSelect={selectDate}
      />
    </View>
  );
}

/** The current and the previous period of each kind, and the account's whole lifetime. */
function listPresets(joinedAt: Date, now: Date): { value: DateRange; label: string }[] {
  const periods = PERIOD_KINDS.map((kind) => getPeriodAt(now, kind)).flatMap((period) => [
    period,
    shiftPeriod(period, -1),
  ]);
  const lifetime = { ...getActivityDateRange(joinedAt), lastDate: getJstDate(now) };
  return [
    ...periods.map((period) => ({ value: getPeriodRange(period), label: formatPeriod(period) })),
    { value: lifetime, label: i18n.t('activityReport.allTime') },
  ];
}
