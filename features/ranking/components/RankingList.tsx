import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useAccount } from '@/shared/account/account';
import { Avatar } from '@/shared/components/ui/Avatar';
import { EmptyCard } from '@/shared/components/ui/EmptyCard';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { RowList } from '@/shared/components/ui/RowList';
import { Typography } from '@/shared/components/ui/Typography';
import { UserName } from '@/shared/components/ui/UserName';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import type { PagedItems } from '@/shared/query/pagedItems';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useRankedUser } from '../hooks/useRankedUser';
import type { RankingEntry } from '../services/rankingEntries';
import { TopThree, TopThreeSkeleton } from './TopThree';

const MEDAL_COUNT = 3;

interface RankingListProps {
  entries: PagedItems<RankingEntry>;
  /** The ranking's month has ended. */
  isFinal: boolean;
}

export function RankingList({ entries, isFinal }: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { items, error } = entries;

  const header = (
    <>
      {!items && !error && isOnline && <TopThreeSkeleton />}
      {items && <OfflineBanner message={t('ranking.offlineMessage')} className="mx-4 mb-3" />}
      {items && <TopThree entries={items} />}
    </>
  );
  const emptyView = (
    <EmptyView
      scene="podium"
      title={t(isFinal ? 'ranking.finalEmptyTitle' : 'ranking.emptyTitle')}
      message={t(isFinal ? 'ranking.finalEmptyMessage' : 'ranking.emptyMessage')}
    />
  );
  const invitation = isFinal ? null : (
    <View className="px-4">
      <EmptyCard
        scene="community"
        title={t('ranking.inviteTitle')}
        message={t('ranking.inviteMessage')}
      />
    </View>
  );

  return (
    <RowList
      testID="ranking-list"
      source={{ ...entries, items: items?.slice(MEDAL_COUNT) }}
      header={header}
      getKey={(entry) => entry.userId}
      renderRow={(entry) => <RankingRow entry={entry} />}
      emptyView={items?.length === 0 ? emptyView : invitation}
    />
  );
}

function RankingRow({ entry }: { entry: RankingEntry }): ReactNode {
  const { user, prefectureName, isMasked, accessibilityLabel } = useRankedUser(entry);
  const isNarrow = useIsNarrow();
  const backgroundClass = useAccount().uid === entry.userId ? 'bg-primary-soft' : 'bg-surface';
  const points = (
    <Typography variant="strong" className="ml-auto">
      {formatNumber(entry.points)}
    </Typography>
  );

  return (
    <ProfileLink
      userId={entry.userId}
      disabled={isMasked}
      aria-label={accessibilityLabel}
      className={`min-h-[62px] flex-row items-center gap-2.5 py-2 pl-2.5 pr-3.5 ${backgroundClass}`}
    >
      <Typography variant="strong" color="text-muted" className="min-w-6 text-center">
        {formatNumber(entry.position)}
      </Typography>
      <Avatar user={user} />
      <View className="flex-1">
        <UserName user={user} color={isMasked ? 'text-muted' : 'text'} />
        <View className="flex-row flex-wrap items-center gap-x-2">
          {prefectureName !== null && <Typography variant="caption">{prefectureName}</Typography>}
          {isNarrow && points}
        </View>
      </View>
      {!isNarrow && points}
    </ProfileLink>
  );
}
