import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  calculatePostAward,
  EARNING_POSTS_PER_DAY,
  isDailyCapReached,
} from '@/domain/points/activityPoints';
import { getJstDate } from '@/domain/time/calendar';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { PointsSummary } from '../form/PointsSummary';
import { typedMinutesSchema, type PostFieldProps } from '../form/postForm';
import { useUnsentPosts } from '../outbox/useUnsentPosts';
import { usePublishedTodayCount } from './usePublishedTodayCount';

/** What the post `postId` will earn, and its position in today's cap. */
export function PointsPreview({ control, postId }: PostFieldProps & { postId: string }): ReactNode {
  const { t } = useTranslation();
  const publishedCount = usePublishedTodayCount();
  const today = getJstDate(useNow());
  const queuedPosts = useUnsentPosts().filter(
    ({ id, permanentError, composedAt, content }) =>
      id !== postId &&
      !permanentError &&
      content.audience === 'public' &&
      getJstDate(new Date(composedAt)) === today,
  );
  const precedingCount = (publishedCount ?? 0) + queuedPosts.length;
  const minutes = typedMinutesSchema.safeParse(useWatch({ control, name: 'minutes' })).data ?? 0;
  if (useWatch({ control, name: 'audience' }) === 'private') {
    return (
      <PointsSummary title={t('privacy.audience.private.label')} caption={t('privacy.noPoints')} />
    );
  }

  const limit = EARNING_POSTS_PER_DAY;
  const caption = isDailyCapReached(precedingCount)
    ? t('composer.dailyCapReached', { limit })
    : t('composer.dailyProgress', { position: precedingCount + 1, limit });

  return (
    <PointsSummary
      title={t('units.pointsEarned', { count: calculatePostAward(minutes, precedingCount) })}
      caption={publishedCount !== null || isDailyCapReached(precedingCount) ? caption : undefined}
    />
  );
}
