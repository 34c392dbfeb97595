import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HeroRow } from '@/domain/points/ledger';
import { getJstMonth } from '@/domain/time/calendar';
import { useCachedPost } from '@/features/posts/hooks/useCachedPost';
import { openPost } from '@/features/posts/services/openPost';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, formatNumber } from '@/shared/i18n/format';

const REASON_TILES = {
  'post-published': { icon: 'sparkles', tone: 'points' },
  'post-edited': { icon: 'pencil', tone: 'secondary' },
  'post-deleted': { icon: 'trash', tone: 'danger' },
  'post-hidden': { icon: 'eye-off', tone: 'danger' },
  'post-restored': { icon: 'refresh', tone: 'success' },
  'like-added': { icon: 'heart', tone: 'primary' },
  'like-removed': { icon: 'heart-dislike', tone: 'danger' },
} as const;

export function PointHistoryRow({ row }: { row: HeroRow }): ReactNode {
  const { t } = useTranslation();
  const post = useCachedPost(row.refId);
  const isCredit = row.amount > 0;

  return (
    <Touchable
      role="link"
      onPress={() => openPost(row.refId)}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <IconTile {...REASON_TILES[row.reason]} size={40} />
      <View className="flex-1">
        <Typography variant="strong">{t(`pointHistory.reasons.${row.reason}`)}</Typography>
        <Typography variant="caption" color="text-muted" numberOfLines={1}>
          {post?.status === 'visible' ? post.text : t('pointHistory.postUnavailable')}
        </Typography>
        {row.month !== getJstMonth(row.createdAt) && (
          <Typography variant="caption" color="points">
            {t('pointHistory.earlierMonth', {
              month: formatDate(`${row.month}-01`, { month: 'long', year: 'numeric' }),
            })}
          </Typography>
        )}
      </View>
      <Tag
        tone={isCredit ? 'points' : 'danger'}
        label={`${isCredit ? '+' : '−'}${formatNumber(Math.abs(row.amount))}`}
      />
    </Touchable>
  );
}
