import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumActivities } from '@/domain/history/activityTotals';
import { getPeriodRange, splitIntoMonths, type Period } from '@/domain/history/period';
import { isDateInRange } from '@/domain/posts/activityDate';
import type { Post } from '@/domain/posts/post';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatMonthName } from '../services/periodLabels';

interface YearGridProps {
  year: Period;
  posts: Post[];
  onSelectMonth: (month: Period) => void;
}

/** A tile for each month, with its number of activities. */
export function YearGrid({ year, posts, onSelectMonth }: YearGridProps): ReactNode {
  const { t } = useTranslation();

  function renderTile(month: Period): ReactNode {
    const range = getPeriodRange(month);
    const { postCount } = sumActivities(
      posts.filter((post) => isDateInRange(post.activityDate, range)),
    );
    const color = postCount > 0 ? 'primary' : 'text-muted';
    return (
      <Touchable
        key={month.month}
        aria-label={`${formatMonthName(month)}, ${t('history.activityCount', { count: postCount })}`}
        onPress={() => onSelectMonth(month)}
        className="w-1/4 p-[3px]"
      >
        <View
          className={`items-center rounded-input py-2 ${postCount > 0 ? 'bg-primary-soft' : 'bg-canvas'}`}
        >
          <Typography variant="small" color={color}>
            {formatMonthName(month, 'short')}
          </Typography>
          <Typography variant="heading" color={color}>
            {postCount > 0 ? postCount : '–'}
          </Typography>
        </View>
      </Touchable>
    );
  }

  return (
    <View className="flex-row flex-wrap px-2.5 pb-2.5">
      {splitIntoMonths(year).map(renderTile)}
    </View>
  );
}
