import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getPrefectureName } from '@/domain/places/prefectures';
import type { OwnPosition } from '@/domain/points/ranking';
import { getScoreListing } from '@/domain/points/scores';
import { useCurrentUser } from '@/shared/account/currentUser';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import type { LiveResult } from '@/shared/query/useLiveQuery';
import { formatPosition } from '../services/formatPosition';
import { PinnedBar } from './PinnedBar';

interface ScopeProps {
  /** The ranking's month has ended. */
  isFinal: boolean;
  /** The ranking's prefecture; `null` means nationwide. */
  prefecture: string | null;
  onSelectPrefecture: (prefecture: string) => void;
}

interface OwnPositionBarProps extends ScopeProps {
  result: LiveResult<OwnPosition | null>;
}

export function OwnPositionBar({ result, ...scopeProps }: OwnPositionBarProps): ReactNode {
  const { t } = useTranslation();
  // Offline, the list's banner says that the loaded position may be outdated.
  const isOutdated = useIsOnline() && result.error !== null;
  if (result.data && !isOutdated) {
    return <RankedBar ownPosition={result.data} isFinal={scopeProps.isFinal} />;
  }
  if (result.data === null && !isOutdated) return <UnrankedBar {...scopeProps} />;
  if (!result.error) {
    return <PinnedBar message={t('ranking.loadingPosition')} />;
  }
  return (
    <PinnedBar
      title={t('ranking.positionError')}
      message={translateError(result.error)}
      actionIcon="refresh"
      onPress={result.retry}
    />
  );
}

interface RankedBarProps {
  ownPosition: OwnPosition;
  isFinal: boolean;
}

function RankedBar({ ownPosition, isFinal }: RankedBarProps): ReactNode {
  const { t } = useTranslation();
  const { position, points, pointsBehind } = ownPosition;
  const labelParts = [
    t('ranking.you'),
    formatPosition(position),
    t('ranking.points', { count: points }),
  ];

  function describeDistance(): string {
    if (isFinal) return t('ranking.finalPosition', { position: formatPosition(position) });
    if (pointsBehind === null) return t('ranking.leading');
    const previousPosition = formatPosition(position - 1);
    return pointsBehind === 0
      ? t('ranking.tied', { position: previousPosition })
      : t('ranking.behind', { count: pointsBehind, position: previousPosition });
  }

  return (
    <PinnedBar
      message={describeDistance()}
      ownPosition={ownPosition}
      accessibilityLabel={labelParts.join(', ')}
    />
  );
}

/** Names the reason why the user is not in this ranking, and offers the step that changes it. */
function UnrankedBar({ isFinal, prefecture, onSelectPrefecture }: ScopeProps): ReactNode {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const { isListed, prefecture: homePrefecture } = getScoreListing(user);

  if (!user.isRanked) {
    return (
      <PinnedBar
        message={t('privacy.leftRankings')}
        actionIcon="chevron-forward"
        onPress={() => router.navigate('/privacy')}
      />
    );
  }
  if (!isListed) {
    return <PinnedBar message={t('ranking.unlisted')} />;
  }
  if (prefecture === null || prefecture === homePrefecture) {
    return isFinal ? (
      <PinnedBar message={t('ranking.finalUnranked')} />
    ) : (
      <PinnedBar
        title={t('ranking.unrankedTitle')}
        message={t('ranking.unrankedMessage')}
        actionIcon="add-circle"
        onPress={() => router.navigate('/new-post')}
      />
    );
  }
  if (homePrefecture === null) {
    return (
      <PinnedBar
        title={t('ranking.noPrefectureTitle')}
        message={t('ranking.noPrefectureMessage')}
        actionIcon="chevron-forward"
        onPress={() => router.navigate('/edit-profile')}
      />
    );
  }
  return (
    <PinnedBar
      title={t('ranking.otherPrefectureTitle', {
        name: getPrefectureName(homePrefecture, i18n.language),
      })}
      message={t('ranking.otherPrefectureMessage')}
      actionIcon="chevron-forward"
      onPress={() => onSelectPrefecture(homePrefecture)}
    />
  );
}
