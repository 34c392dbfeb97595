import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Activity } from '@/domain/history/activity';
import { sumActivities } from '@/domain/history/activityTotals';
import { buildCalendarWeeks, type CalendarDay } from '@/domain/history/calendarWeeks';
import type { Period } from '@/domain/history/period';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { CardText } from '@/shared/components/shareCard/CardText';
import { ShareCardSheet } from '@/shared/components/shareCard/ShareCardSheet';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CATEGORY_COLORS } from '@/shared/theme/categoryColors';
import { formatPeriod } from '../services/periodLabels';
import { formatTotals } from '../services/totalsLabels';

interface MonthShareSheetProps extends VisibilityProps {
  month: Period;
  activities: Activity[];
}

export function MonthShareSheet({
  month,
  activities,
  ...sheetProps
}: MonthShareSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ShareCardSheet
      {...sheetProps}
      title={t('shareCards.monthTitle')}
      footnote={t('shareCards.publicOnly')}
    >
      <CardText variant="title">{formatPeriod(month)}</CardText>
      <View className="flex-row justify-between pb-2.5 pt-1.5">
        {formatTotals(sumActivities(activities), { hasPoints: true }).map(({ label, value }) => (
          <View key={label}>
            <CardText variant="heading">{value}</CardText>
            <CardText variant="tiny">{label}</CardText>
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-1 gap-[3px] rounded-button bg-white p-2">
        {buildCalendarWeeks(month, activities).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-1 flex-row gap-[3px]">
            {week.map((day) => (
              <DayTile key={day.date} {...day} />
            ))}
          </View>
        ))}
      </View>
    </ShareCardSheet>
  );
}

function DayTile({ dayOfMonth, isInMonth, activities: [latest] }: CalendarDay): ReactNode {
  const colors = latest && CATEGORY_COLORS[latest.category];
  return (
    <View
      className="flex-1 items-center justify-center rounded-lg"
      style={{ backgroundColor: colors?.background }}
    >
      {latest && <CategorySymbol category={latest.category} size={20} />}
      {!colors && isInMonth && (
        <CardText variant="tiny" color="text-muted">
          {dayOfMonth}
        </CardText>
      )}
    </View>
  );
}
