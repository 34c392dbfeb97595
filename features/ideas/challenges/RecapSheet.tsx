import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Challenge } from '@/domain/habits/challenges';
import { buildRecap, type Recap } from '@/domain/habits/recap';
import { getPeriodAt } from '@/domain/history/period';
import { getJstDayStart } from '@/domain/time/calendar';
import { usePeriodActivities } from '@/features/history/hooks/usePeriodActivities';
import { formatPeriod } from '@/features/history/services/periodLabels';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { CardText } from '@/shared/components/shareCard/CardText';
import { ShareCardSheet } from '@/shared/components/shareCard/ShareCardSheet';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { formatDuration, formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { formatChallengeMonth } from './challengeLabels';
import { Stamp } from './Stamp';

const MAX_CATEGORY_ROW_COUNT = 3;

/** The month of `challenge` as a share card. It reads that month only while visible. */
export function RecapSheet({
  challenge,
  ...sheetProps
}: VisibilityProps & { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const period = getPeriodAt(getJstDayStart(`${challenge.month}-01`));
  const { items, error, retryRequest } = usePeriodActivities(period, {
    isEnabled: sheetProps.isVisible,
  });
  const recap = items && buildRecap(items);
  const hasUnpublishedActivity = items?.some(({ post }) => !post || post.status === 'private');
  const title = t('challenges.recapTitle', { month: formatChallengeMonth(challenge) });

  const errorView = !recap && (error || !isOnline) && (
    <ErrorView error={error} onRetry={retryRequest} />
  );
  return (
    <ShareCardSheet
      {...sheetProps}
      title={title}
      isLoading={!recap}
      footnote={hasUnpublishedActivity ? t('shareCards.includesPrivate') : undefined}
      errorView={errorView}
    >
      <View className="h-[92px] flex-row items-center pb-2">
        <View className="flex-1">
          <CardText variant="strong" color="highlight">
            {formatPeriod(period)}
          </CardText>
          {recap && (
            <>
              <CardText variant="display">
                {t('challenges.recapDays', { count: recap.dayCount })}
              </CardText>
              <CardText variant="small">{t('challenges.recapDaysCaption')}</CardText>
            </>
          )}
        </View>
        {challenge.isCompleted && <Stamp challenge={challenge} size={80} />}
      </View>
      <View className="flex-1 justify-evenly rounded-button bg-white px-3 py-1">
        {recap && <RecapTotals {...recap} />}
      </View>
    </ShareCardSheet>
  );
}

function RecapTotals({ minutes, likeCount, categories }: Recap): ReactNode {
  const { t } = useTranslation();
  const figures = [
    { label: t('history.timeGiven'), value: formatDuration(minutes) },
    { label: t('challenges.recapCategories'), value: formatNumber(categories.length) },
    { label: t('challenges.recapLikes'), value: formatNumber(likeCount) },
  ];

  return (
    <>
      <View className="flex-row justify-around">
        {figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} className="items-center">
            <CardText variant="heading" color="primary">
              {value}
            </CardText>
            <CardText variant="tiny" color="text-muted">
              {label}
            </CardText>
          </View>
        ))}
      </View>
      {categories.slice(0, MAX_CATEGORY_ROW_COUNT).map((row) => (
        <View key={row.category} className="flex-row items-center gap-2">
          <CategorySymbol category={row.category} size={28} />
          <CardText variant="label" color="text" className="flex-1">
            {t(`categories.${row.category}.short`)}
          </CardText>
          <CardText variant="caption" color="text-muted">
            {formatDuration(row.minutes)}
          </CardText>
        </View>
      ))}
    </>
  );
}
