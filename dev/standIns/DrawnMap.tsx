import { Icon } from '@/shared/components/ui/Icon';
import type { MapProps } from '@/shared/services/map/mapProps';
import { useTheme } from '@/shared/theme/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const PALETTES = {
  light: { land: '#F1EDE6', park: '#CFE8C4', water: '#B5DAF2', road: '#FFFFFF', rail: '#B9B2AA' },
  dark: { land: '#2B2D33', park: '#27402F', water: '#22384F', road: '#44474F', rail: '#6C707A' },
};

const STREET_GRID = [-215, -170, -118, -72, -34, 28, 70, 122, 166, 214]
  .map((offset) => `M${offset} -250V250M-250 ${offset}H250`)
  .join('');

/** Draws an invented town, rotated by the coordinates, where react-native-maps cannot run. */
export function DrawnMap({ center }: MapProps): ReactNode {
  const palette = PALETTES[useTheme().scheme];
  const angle = Math.round((center.lat + center.lng) * 1_000) % 360;

  return (
    <View className="flex-1 items-center justify-center" style={{ backgroundColor: palette.land }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-180 -70 360 140"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G transform={`rotate(${angle})`} fill="none">
          <Rect x={-118} y={-72} width={84} height={100} fill={palette.park} />
          <Rect x={70} y={-118} width={96} height={84} fill={palette.park} />
          <Path d="M-250 130C-90 20 20 130 250 10" stroke={palette.water} strokeWidth={24} />
          <Path d={STREET_GRID} stroke={palette.road} strokeWidth={3} />
          <Path d="M28 -250V250M-250 -34H250" stroke={palette.road} strokeWidth={8} />
          <Path
            d="M-200 -250Q-40 0 250 170"
            stroke={palette.rail}
            strokeWidth={2}
            strokeDasharray="8 5"
          />
        </G>
      </Svg>
      <View className="pb-6">
        <Icon name="location" size={36} color="primary" />
      </View>
    </View>
  );
}
