import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BASE_POINTS,
  EARNING_POSTS_PER_DAY,
  MAX_DURATION_POINTS,
  MINUTES_PER_POINT,
  POINTS_PER_LIKE,
} from '@/domain/points/activityPoints';
import { RANK_THRESHOLDS, RANKS } from '@/domain/points/ranks';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Footnote } from '@/shared/components/ui/Footnote';
import { IconTile } from '@/shared/components/ui/IconTile';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Sheet } from '@/shared/components/ui/Sheet';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { HEADER_GRADIENT } from '@/shared/theme/tokens';
import { ExplanationRow } from './ExplanationRow';
import { RankProgress } from './RankProgress';

const EARNING_RULES = [
  { name: 'post', icon: 'sparkles', tone: 'points', points: BASE_POINTS },
  { name: 'duration', icon: 'time', tone: 'success', points: 1 },
  { name: 'like', icon: 'heart', tone: 'primary', points: POINTS_PER_LIKE },
] as const;

const RULE_VALUES = {
  postLimit: EARNING_POSTS_PER_DAY,
  minutes: MINUTES_PER_POINT,
  maxPoints: MAX_DURATION_POINTS,
};

export function RanksSheet(props: VisibilityProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={t('ranks.sheetTitle')}>
      <RanksExplanation onClose={props.onClose} />
    </Sheet>
  );
}

function RanksExplanation({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { totalPoints } = useCurrentUser();

  function openPointHistory(): void {
    onClose();
    router.navigate('/point-history');
  }

  return (
    <>
      <RowGroup>
        <View style={{ backgroundColor: HEADER_GRADIENT[1] }}>
          <RankProgress totalPoints={totalPoints} />
        </View>
        <LinkRow
          icon="receipt"
          tone="points"
          label={t('pointHistory.title')}
          onPress={openPointHistory}
        />
      </RowGroup>

      <RowGroup title={t('ranks.earningTitle')}>
        {EARNING_RULES.map(({ name, icon, tone, points }) => (
          <ExplanationRow
            key={name}
            icon={<IconTile icon={icon} tone={tone} size={36} />}
            title={t(`ranks.rules.${name}.title`, RULE_VALUES)}
            description={t(`ranks.rules.${name}.description`, RULE_VALUES)}
            value={`+${points}`}
          />
        ))}
      </RowGroup>

      <RowGroup title={t('ranks.ranksTitle')}>
        {RANKS.map((rank) => (
          <ExplanationRow
            key={rank}
            icon={<RankBadge rank={rank} size={36} />}
            title={t(`ranks.titles.${rank}`)}
            description={t(`ranks.descriptions.${rank}`)}
            value={t('ranks.threshold', { count: RANK_THRESHOLDS[rank] })}
          />
        ))}
      </RowGroup>
      <Footnote>{t('ranks.footnote')}</Footnote>
    </>
  );
}
