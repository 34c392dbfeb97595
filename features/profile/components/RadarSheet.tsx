import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTINUITY_WEEK_COUNT, RADAR_AXES, type RadarScores } from '@/domain/users/radar';
import { WINDOW_DAY_COUNT } from '@/domain/users/statistics';
import { ExplanationRow } from '@/features/progress/points/ExplanationRow';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Sheet } from '@/shared/components/ui/Sheet';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';

const AXIS_TILES = {
  contribution: { icon: 'time', tone: 'success' },
  continuity: { icon: 'flame', tone: 'points' },
  popularity: { icon: 'heart', tone: 'primary' },
  speed: { icon: 'flash', tone: 'secondary' },
} as const;

interface RadarSheetProps extends VisibilityProps {
  scores: RadarScores | undefined;
}

export function RadarSheet({ scores, ...sheetProps }: RadarSheetProps): ReactNode {
  const { t } = useTranslation();
  const windows = { dayCount: WINDOW_DAY_COUNT, weekCount: CONTINUITY_WEEK_COUNT };
  return (
    <Sheet {...sheetProps} title={t('radar.explanationTitle')}>
      <RowGroup>
        {RADAR_AXES.map((axis) => (
          <ExplanationRow
            key={axis}
            icon={<IconTile {...AXIS_TILES[axis]} size={36} />}
            title={t(`radar.axes.${axis}.name`)}
            description={t(`radar.axes.${axis}.description`, windows)}
            value={scores?.[axis]}
          />
        ))}
      </RowGroup>
      <PhraseText variant="caption" className="text-center">
        {t('radar.footnote')}
      </PhraseText>
    </Sheet>
  );
}
