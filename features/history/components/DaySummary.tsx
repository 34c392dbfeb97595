import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Activity } from '@/domain/history/activity';
import { sumActivities } from '@/domain/history/activityTotals';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, formatDuration } from '@/shared/i18n/format';

interface DaySummaryProps {
  date: string;
  activities: Activity[];
  onClose: () => void;
}

/** The name and totals of the day that is selected in the calendar. */
export function DaySummary({ date, activities, onClose }: DaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { activityCount, minutes, points } = sumActivities(activities);
  return (
    <View className="-my-1 flex-row items-center">
      <View className="flex-1">
        <Typography role="heading" variant="heading">
          {formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' })}
        </Typography>
        <DetailLine
          details={[
            t('history.activityCount', { count: activityCount }),
            formatDuration(minutes),
            points > 0 && t('units.pointsEarnedShort', { count: points }),
          ]}
        />
      </View>
      <IconButton
        icon="close-circle"
        color="text-muted"
        label={t('history.showMonth')}
        onPress={onClose}
        className="-mr-2"
      />
    </View>
  );
}
