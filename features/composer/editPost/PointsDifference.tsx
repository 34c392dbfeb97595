import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getActivityDateRange, isDateInRange } from '@/domain/posts/activityDate';
import { calculateCreditDifference, isFirstPublication } from '@/domain/posts/editing';
import type { Post } from '@/domain/posts/post';
import { useNow } from '@/shared/time/useNow';
import { PointsSummary } from '../form/PointsSummary';
import { typedMinutesSchema, type PostFieldProps } from '../form/postForm';
import { PointsPreview } from '../newPost/PointsPreview';

/** How saving the edit will change the author's points, if it will. */
export function PointsDifference({ control, post }: PostFieldProps & { post: Post }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [typedMinutes, audience, activityDate] = useWatch({
    control,
    name: ['minutes', 'audience', 'activityDate'],
  });

  if (isFirstPublication(post, { audience })) {
    return isDateInRange(activityDate, getActivityDateRange(now)) ? (
      <PointsPreview control={control} postId={post.id} />
    ) : (
      <PointsSummary title={t('privacy.noPoints')} caption={t('privacy.tooOldForPoints')} />
    );
  }

  const minutes = typedMinutesSchema.safeParse(typedMinutes).data ?? post.minutes;
  const difference = calculateCreditDifference(post, { minutes, audience });
  if (difference === 0) return null;

  const before = post.pointsAwarded;
  return (
    <PointsSummary
      title={t(difference > 0 ? 'units.pointsEarned' : 'composer.pointsLost', {
        count: Math.abs(difference),
      })}
      caption={
        audience === post.audience
          ? t('composer.pointsChange', { before, after: before + difference })
          : t(audience === 'private' ? 'privacy.reactionsHidden' : 'privacy.reactionsRestored')
      }
    />
  );
}
