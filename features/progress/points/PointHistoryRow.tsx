import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { getJstMonth } from '@/domain/time/calendar';
import { isCountedForOwner } from '@/domain/users/ownStatistics';
import { useCachedPost } from '@/features/posts/hooks/useCachedPost';
import { openPost } from '@/features/posts/services/openPost';
import { CategorySymbolTile } from '@/shared/components/CategorySymbol';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, formatDay, formatNumber } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { splitReversal, type PointEntry } from './pointEntries';

const REASON_TILES = {
  'post-published': { icon: 'sparkles', tone: 'points' },
  'post-edited': { icon: 'pencil', tone: 'secondary' },
  'post-deleted': { icon: 'trash', tone: 'danger' },
  'post-hidden': { icon: 'eye-off', tone: 'danger' },
  'post-made-private': { icon: 'lock-closed', tone: 'secondary' },
  'post-made-public': { icon: 'earth', tone: 'success' },
  'post-restored': { icon: 'refresh', tone: 'success' },
  'like-added': { icon: 'heart', tone: 'primary' },
  'like-removed': { icon: 'heart-dislike', tone: 'danger' },
} as const;

export function PointHistoryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { t } = useTranslation();
  const post = useCachedPost(entry.refId);
  const isCredit = entry.amount > 0;

  return (
    <Touchable
      role="link"
      onPress={() => openPost(entry.refId)}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      {entry.reason === 'post-published' && post ? (
        <CategorySymbolTile category={post.category} size={40} />
      ) : (
        <IconTile {...REASON_TILES[entry.reason]} size={40} />
      )}
      <View className="flex-1">
        <PhraseText variant="strong">
          {t(`pointHistory.reasons.${entry.reason}`, { count: entry.rowCount })}
        </PhraseText>
        {post?.status === 'deleted' ? (
          <PhraseText variant="caption">
            {t('pointHistory.deletedPost', {
              category: t(`categories.${post.category}.short`),
              day: formatDay(post.activityDate, entry.createdAt),
            })}
          </PhraseText>
        ) : (
          <Typography variant="caption" numberOfLines={1}>
            {post && isCountedForOwner(post) ? post.text : t('pointHistory.postUnavailable')}
          </Typography>
        )}
        {entry.reason === 'post-deleted' && post && (
          <PhraseText variant="caption" color="danger">
            {describeReversal(post, entry)}
          </PhraseText>
        )}
        {entry.month !== getJstMonth(entry.createdAt) && (
          <Typography variant="caption" color="points">
            {t('pointHistory.earlierMonth', {
              month: formatDate(`${entry.month}-01`, { month: 'long', year: 'numeric' }),
            })}
          </Typography>
        )}
      </View>
      <Tag
        tone={isCredit ? 'points' : 'danger'}
        label={`${isCredit ? '+' : '−'}${formatNumber(Math.abs(entry.amount))}`}
      />
    </Touchable>
  );
}

function describeReversal(post: Post, entry: PointEntry): string {
  const { activityPoints, likePoints } = splitReversal(entry, post);
  if (activityPoints === 0) return i18n.t('pointHistory.reversal.likes', { count: likePoints });
  return likePoints === 0
    ? i18n.t('pointHistory.reversal.activity', { activityPoints })
    : i18n.t('pointHistory.reversal.both', { activityPoints, likePoints });
}
