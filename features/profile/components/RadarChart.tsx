import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Path, Polygon, Svg } from 'react-native-svg';
import {
  MAX_RADAR_SCORE,
  RADAR_AXES,
  type RadarAxis,
  type RadarScores,
} from '@/domain/users/radar';
import { Typography } from '@/shared/components/ui/Typography';
import { useTheme } from '@/shared/theme/useTheme';

// One unit is one point of score, and the origin is the chart's centre.
const VIEW_BOX = '-108 -108 216 216';
const AXIS_LINES = 'M0 -100V100M-100 0H100';
const GRID_SCORES = [100, 75, 50, 25];
const AXIS_VECTORS = {
  contribution: { x: 0, y: -1 },
  continuity: { x: 1, y: 0 },
  popularity: { x: 0, y: 1 },
  speed: { x: -1, y: 0 },
};
const GROW_DURATION_MS = 350;
const MAX_LABEL_SCALE = 1.3;

export function RadarChart({ scores }: { scores: RadarScores }): ReactNode {
  return (
    <View className="items-center">
      <AxisLabel axis="contribution" scores={scores} />
      <View className="w-full flex-row items-center justify-center">
        <AxisLabel axis="speed" scores={scores} />
        <View aria-hidden className="max-w-[168px] flex-1">
          <View className="aspect-square w-full">
            <RadarGrid />
            <RadarPolygon scores={scores} />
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
  return (
    <View
      accessible
      aria-label={t('radar.score', { name, score: scores[axis], maxScore: MAX_RADAR_SCORE })}
      className="min-w-[68px] items-center"
    >
      <Typography variant="caption" color="text-muted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {name}
      </Typography>
      <Typography variant="heading">{scores[axis]}</Typography>
    </View>
  );
}

function RadarGrid(): ReactNode {
  const { colors } = useTheme();
  const lineProps = { stroke: colors.primary, strokeOpacity: 0.22, strokeWidth: 1.2 };
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {GRID_SCORES.map((score) => (
        <Polygon
          key={score}
          {...lineProps}
          points={formatVertices(() => score)}
          fill={colors.canvas}
        />
      ))}
      <Path {...lineProps} d={AXIS_LINES} />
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
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {RADAR_AXES.map((axis) => (
          <Circle
            key={axis}
            cx={AXIS_VECTORS[axis].x * scores[axis]}
            cy={AXIS_VECTORS[axis].y * scores[axis]}
            r={6}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

function formatVertices(getScore: (axis: RadarAxis) => number): string {
  return RADAR_AXES.map((axis) => {
    const { x, y } = AXIS_VECTORS[axis];
    return `${x * getScore(axis)},${y * getScore(axis)}`;
  }).join(' ');
}
