import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateEditDifference } from '@/domain/posts/editing';
import type { Post } from '@/domain/posts/post';
import { PointsSummary } from '../form/PointsSummary';
import { typedMinutesSchema, type PostFieldProps } from '../form/postForm';

/** How saving the edit will change the post's points, if it will. */
export function PointsDifference({ control, post }: PostFieldProps & { post: Post }): ReactNode {
  const { t } = useTranslation();
  const minutes = typedMinutesSchema.safeParse(useWatch({ control, name: 'minutes' })).data;
  const difference = calculateEditDifference(post, minutes ?? post.minutes);
  if (difference === 0) return null;

  return (
    <PointsSummary
      title={t(difference > 0 ? 'units.pointsEarned' : 'composer.pointsLost', {
        count: Math.abs(difference),
      })}
      caption={t('composer.pointsChange', {
        before: post.pointsAwarded,
        after: post.pointsAwarded + difference,
      })}
    />
  );
}
