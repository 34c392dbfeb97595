import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { AreaTotal } from '@/domain/areas/areaTotals';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Typography } from '@/shared/components/ui/Typography';
import { formatTotalTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAP_SCALE_COLORS, MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { loadPrefectureOutlines } from '../services/prefectureOutlines';

// It borders no prefecture, and a border line would cover its small islands.
const OKINAWA_CODE = '47';

const MAP_WIDTH = 370;
const MAP_HEIGHT = 348;
/** Separates Okinawa and the Amami Islands, which are drawn at the top left. */
const INSET_FRAME_PATH = 'M8 140H110L160 90V14';

/** Colours each prefecture by its time. Most are too small to press, so the list beside it navigates. */
export function JapanMap({ totals }: { totals: AreaTotal[] }): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const scaleColors = MAP_SCALE_COLORS[scheme];
  const maxMinutes = Math.max(0, ...totals.map(({ minutes }) => minutes));

  function getFillColor(prefectureCode: string): string | undefined {
    const total = totals.find(({ areaCode }) => areaCode === prefectureCode);
    // On a linear scale, Tokyo would leave nearly every other prefecture in the lowest step.
    const fraction = total ? Math.sqrt(total.minutes / maxMinutes) : 0;
    return scaleColors[Math.ceil(fraction * (scaleColors.length - 1))];
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('areas.mapDescription')}
      style={{ aspectRatio: MAP_WIDTH / MAP_HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
        <Path d={INSET_FRAME_PATH} fill="none" stroke={colors.border} />
        {loadPrefectureOutlines().map(({ code, path }) => (
          <Path
            key={code}
            d={path}
            fill={getFillColor(code)}
            stroke={code === OKINAWA_CODE ? getFillColor(code) : colors.surface}
            strokeWidth={0.7}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {maxMinutes > 0 && <MapLegend scaleColors={scaleColors} maxMinutes={maxMinutes} />}
    </View>
  );
}

function MapLegend(props: { scaleColors: readonly string[]; maxMinutes: number }): ReactNode {
  return (
    <View className="absolute bottom-2 right-2 gap-1">
      <View className="flex-row gap-0.5">
        {props.scaleColors.map((backgroundColor) => (
          <View key={backgroundColor} className="h-2 w-5 rounded-sm" style={{ backgroundColor }} />
        ))}
      </View>
      <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
        <View className="flex-row justify-between">
          <Typography variant="tiny" color="text-muted">
            0
          </Typography>
          <Typography variant="tiny" color="text-muted">
            {formatTotalTime(props.maxMinutes)}
          </Typography>
        </View>
      </FontScaleLimit>
    </View>
  );
}
