import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Polygon, Svg } from 'react-native-svg';
import {
  MAX_RADAR_SCORE,
  RADAR_AXES,
  type RadarAxis,
  type RadarScores,
} from '@/domain/users/radar';
import { Logo } from '@/shared/components/brand/Logo';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useTheme } from '@/shared/theme/useTheme';

// The origin is the chart's centre.
const VIEW_BOX = '-108 -108 216 216';
const OUTER_RADIUS = 100;
// A score of 0 lies on the inner ring, so that a new user's polygon has an area.
const INNER_RADIUS = 34;
const GRID_SCORES = [100, 50, 0];
const AXIS_VECTORS = {
  contribution: { x: 0, y: -1 },
  continuity: { x: 1, y: 0 },
  popularity: { x: 0, y: 1 },
  speed: { x: -1, y: 0 },
};
const LABEL_CLASSES = {
  contribution: 'justify-center',
  continuity: 'flex-1 justify-start',
  popularity: 'justify-center',
  speed: 'flex-1 justify-end',
};
// On a narrow screen, both side labels put the score under the name.
const STACKED_LABEL_CLASSES = 'flex-1 flex-col items-center';
const GROW_DURATION_MS = 350;
const MAX_LABEL_SCALE = 1.3;

export function RadarChart({ scores }: { scores: RadarScores }): ReactNode {
  return (
    <View className="items-center px-2 py-2.5">
      <AxisLabel axis="contribution" scores={scores} />
      <View className="w-full flex-row items-center justify-center">
        <AxisLabel axis="speed" scores={scores} />
        <View aria-hidden className="h-28 w-28">
          <RadarGrid />
          <RadarPolygon scores={scores} />
          <View className="absolute inset-0 items-center justify-center">
            <Logo size={16} />
          </View>
        </View>
        <AxisLabel axis="continuity" scores={scores} />
      </View>
      <AxisLabel axis="popularity" scores={scores} />
    </View>
  );
}

function AxisLabel({ axis, scores }: { axis: RadarAxis; scores: RadarScores }): ReactNode {
  const { t } = useTranslation();
  const name = t(`radar.axes.${axis}.name`);
  const isStacked = useIsNarrow() && AXIS_VECTORS[axis].x !== 0;
  return (
    <View
      accessible
      aria-label={t('radar.score', { name, score: scores[axis], maxScore: MAX_RADAR_SCORE })}
      className={
        isStacked
          ? STACKED_LABEL_CLASSES
          : `flex-row flex-wrap items-baseline gap-x-1 px-1 ${LABEL_CLASSES[axis]}`
      }
    >
      <Typography variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {name}
      </Typography>
      <Typography variant="strong" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {scores[axis]}
      </Typography>
    </View>
  );
}

function RadarGrid(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {GRID_SCORES.map((score) => (
        <Polygon
          key={score}
          stroke={colors.primary}
          strokeOpacity={0.25}
          strokeWidth={2}
          strokeLinejoin="round"
          points={formatVertices(() => score)}
          fill={colors.primary}
          fillOpacity={0.04}
        />
      ))}
    </Svg>
  );
}

function RadarPolygon({ scores }: { scores: RadarScores }): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: GROW_DURATION_MS }));
  }, [scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Polygon
          points={formatVertices((axis) => scores[axis])}
          fill={colors.primary}
          fillOpacity={0.22}
          stroke={colors.primary}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

function formatVertices(getScore: (axis: RadarAxis) => number): string {
  return RADAR_AXES.map((axis) => {
    const { x, y } = AXIS_VECTORS[axis];
    const fraction = getScore(axis) / MAX_RADAR_SCORE;
    const radius = INNER_RADIUS + fraction * (OUTER_RADIUS - INNER_RADIUS);
    return `${x * radius},${y * radius}`;
  }).join(' ');
}
