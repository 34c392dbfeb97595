import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BadgeMetric, BadgeProgress } from '@/domain/badges/badges';
import { Card } from '@/shared/components/ui/Card';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Icon } from '@/shared/components/ui/Icon';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_TILE_FONT_SCALE } from '@/shared/theme/tokens';
import { Medallion } from './Medallion';

interface BadgeGroupProps {
  metric: BadgeMetric;
  entries: BadgeProgress[];
}

/** The bronze, silver and gold badges of one metric. */
export function BadgeGroup({ metric, entries }: BadgeGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-3.5">
      <View>
        <Typography role="heading" variant="heading">
          {t(`badges.metrics.${metric}.title`)}
        </Typography>
        <PhraseText variant="caption">{t(`badges.metrics.${metric}.description`)}</PhraseText>
      </View>
      <View className="flex-row gap-2">
        <FontScaleLimit value={MAX_TILE_FONT_SCALE}>
          {entries.map((entry) => (
            <BadgeTile key={entry.badge.id} {...entry} />
          ))}
        </FontScaleLimit>
      </View>
    </Card>
  );
}

function BadgeTile({ badge, value, isEarned }: BadgeProgress): ReactNode {
  const { t } = useTranslation();
  const name = t(`badges.names.${badge.id}`);
  const goal = t(`badges.metrics.${badge.metric}.goal`, { count: badge.target });
  const status = isEarned
    ? t('badges.earned')
    : t('badges.progress', { value, target: badge.target });

  return (
    <View
      accessible
      aria-label={`${name}, ${goal}, ${status}`}
      className="flex-1 items-center gap-1"
    >
      <Medallion badge={badge} size={76} isLocked={!isEarned} />
      <PhraseText variant="label" color={isEarned ? 'text' : 'text-muted'} className="text-center">
        {name}
      </PhraseText>
      <View className="flex-row items-center gap-0.5">
        {isEarned && <Icon name="checkmark-circle" size={14} color="success" />}
        <Typography
          variant="small"
          color={isEarned ? 'success' : 'text-muted'}
          className="shrink text-center"
        >
          {status}
        </Typography>
      </View>
      {!isEarned && (
        <View aria-hidden className="w-4/5">
          <ProgressBar fraction={value / badge.target} label={goal} />
        </View>
      )}
    </View>
  );
}
