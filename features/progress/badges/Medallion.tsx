import { useId, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Polygon, Stop, Svg } from 'react-native-svg';
import type { BadgeDefinition, BadgeMetric } from '@/domain/badges/badges';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { MEDAL_COLORS } from '@/shared/theme/medalColors';
import type { HexColor } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

const METRIC_STYLES: Record<BadgeMetric, { icon: IconName; color: HexColor }> = {
  activities: { icon: 'sparkles', color: '#4650C8' },
  hours: { icon: 'time', color: '#0B7268' },
  streak: { icon: 'flame', color: '#C2410C' },
  categories: { icon: 'grid', color: '#7A3DB5' },
  likes: { icon: 'heart', color: '#CE1A5E' },
};

// The view box is 100 × 112, and the disc is centred on (50, 50).
const ASPECT_RATIO = 100 / 112;
const RIBBON_PATH = 'M28 74L15 104L29 101L37 112L50 82ZM72 74L85 104L71 101L63 112L50 82Z';
const RIM_VERTEX_COUNT = 32;
const RIM_VERTICES = Array.from({ length: RIM_VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RIM_VERTEX_COUNT;
  const radius = index % 2 === 0 ? 43 : 38.5;
  return `${50 + radius * Math.sin(angle)},${50 - radius * Math.cos(angle)}`;
}).join(' ');

interface MedallionProps {
  badge: BadgeDefinition;
  size: number;
  isLocked?: boolean;
}

/** Decorative. The rim shows the tier, and the disc shows the metric and its target. */
export function Medallion({ badge, size, isLocked = false }: MedallionProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { icon, color } = METRIC_STYLES[badge.metric];
  const [rimStartColor, rimEndColor] = MEDAL_COLORS[badge.tier].gradient;
  const rimFill = isLocked ? colors.border : `url(#${gradientId})`;
  const discColor = isLocked ? colors['surface-muted'] : color;
  const symbolColor = isLocked ? colors['text-muted'] : colors['on-media'];

  return (
    <View aria-hidden style={{ width: size }}>
      <Svg width={size} height={size / ASPECT_RATIO} viewBox="0 0 100 112">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.5" y2="0.7">
            <Stop offset="0" stopColor={rimStartColor} />
            <Stop offset="1" stopColor={rimEndColor} />
          </LinearGradient>
        </Defs>
        <Path d={RIBBON_PATH} fill={discColor} />
        <Polygon
          points={RIM_VERTICES}
          fill={rimFill}
          stroke={rimFill}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Circle cx={50} cy={50} r={33} fill={discColor} />
        <Circle cx={50} cy={50} r={29.5} fill="none" stroke={symbolColor} strokeOpacity={0.35} />
      </Svg>
      <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
        <Icon
          name={isLocked ? 'lock-closed' : icon}
          size={Math.round(size * 0.25)}
          color={symbolColor}
        />
        <Text
          allowFontScaling={false}
          className="font-extrabold"
          style={{ color: symbolColor, fontSize: size * 0.16, lineHeight: size * 0.19 }}
        >
          {badge.target}
        </Text>
      </View>
    </View>
  );
}
