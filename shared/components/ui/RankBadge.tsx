import { useId, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Defs, LinearGradient, Polygon, Stop, Svg } from 'react-native-svg';
import type { Rank } from '@/domain/points/ranks';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { RANK_COLORS } from '@/shared/theme/tokens';

const OUTER_HEXAGON = '50,5 89,27.5 89,72.5 50,95 11,72.5 11,27.5';
const INNER_HEXAGON = '50,13 82,31.5 82,68.5 50,87 18,68.5 18,31.5';
const MIN_OUTLINED_SIZE = 36;

export function RankBadge({ rank, size = 20 }: { rank: Rank; size?: number }): ReactNode {
  const { t } = useTranslation();
  const gradientId = useId();
  const { gradient, letter } = RANK_COLORS[rank];
  const fill = `url(#${gradientId})`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('ranks.label', { rank })}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={gradient[0]} />
            <Stop offset="1" stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={OUTER_HEXAGON}
          fill={fill}
          stroke={fill}
          strokeWidth={10}
          strokeLinejoin="round"
        />
        {size >= MIN_OUTLINED_SIZE && (
          <Polygon
            points={INNER_HEXAGON}
            fill="none"
            stroke="#FFFFFF"
            strokeOpacity={0.5}
            strokeWidth={2}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          allowFontScaling={false}
          className="font-extrabold"
          style={{ color: letter, fontSize: size * 0.52 }}
        >
          {rank}
        </Text>
      </View>
    </View>
  );
}
