import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumActivities } from '@/domain/history/activityTotals';
import { buildCalendarWeeks, type CalendarDay } from '@/domain/history/calendarWeeks';
import type { Period } from '@/domain/history/period';
import type { Post } from '@/domain/posts/post';
import { CardText } from '@/shared/components/shareCard/CardText';
import { ShareCardSheet, type ShareSheetProps } from '@/shared/components/shareCard/ShareCardSheet';
import { Icon } from '@/shared/components/ui/Icon';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { formatPeriod } from '../services/periodLabels';
import { formatTotals } from '../services/totalsLabels';

interface MonthShareSheetProps extends ShareSheetProps {
  month: Period;
  posts: Post[];
}

export function MonthShareSheet({ month, posts, ...sheetProps }: MonthShareSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ShareCardSheet {...sheetProps} title={t('shareCards.monthTitle')}>
      <CardText variant="title">{formatPeriod(month)}</CardText>
      <View className="flex-row justify-between pb-2.5 pt-1.5">
        {formatTotals(sumActivities(posts)).map(({ label, value }) => (
          <View key={label}>
            <CardText variant="heading">{value}</CardText>
            <CardText variant="tiny">{label}</CardText>
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-1 gap-[3px] rounded-button bg-white p-2">
        {buildCalendarWeeks(month, posts).map((week, weekIndex) => (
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

function DayTile({ dayOfMonth, isInMonth, posts: [latestPost] }: CalendarDay): ReactNode {
  const style = latestPost && CATEGORY_STYLES[latestPost.category];
  return (
    <View
      className="flex-1 items-center justify-center rounded-lg"
      style={{ backgroundColor: style?.light.background }}
    >
      {style && <Icon name={style.icon} size={15} color={style.light.foreground} />}
      {!style && isInMonth && (
        <CardText variant="tiny" color="text-muted">
          {dayOfMonth}
        </CardText>
      )}
    </View>
  );
}
