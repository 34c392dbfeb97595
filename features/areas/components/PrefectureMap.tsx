import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAP_SCALE_COLORS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { getMainlandBounds, loadPrefectureOutlines } from '../services/prefectureOutlines';

const ASPECT_RATIO = 2.2;
// In the units of the outlines.
const MARGIN = 14;

/** A decorative close-up of a prefecture among the adjacent ones. */
export function PrefectureMap({ prefectureCode }: { prefectureCode: string }): ReactNode {
  const { colors, scheme } = useTheme();
  const bounds = getMainlandBounds(prefectureCode);
  const height = bounds.height + 2 * MARGIN;
  const width = height * ASPECT_RATIO;
  const viewBox = [bounds.centerX - width / 2, bounds.centerY - height / 2, width, height];

  return (
    <View aria-hidden className="bg-secondary-soft" style={{ aspectRatio: ASPECT_RATIO }}>
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
        {loadPrefectureOutlines().map(({ code, path }) => (
          <Path
            key={code}
            d={path}
            fill={code === prefectureCode ? colors.primary : MAP_SCALE_COLORS[scheme][1]}
            stroke={colors.surface}
            strokeWidth={height / 140}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
