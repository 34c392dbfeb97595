import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { PETALS_PATH } from '@/domain/illustrations/marks';
import type { Color } from '@/shared/theme/tokens';
import { useColor } from '@/shared/theme/useTheme';

export function Logo({ size, color = 'primary' }: { size: number; color?: Color }): ReactNode {
  const petalColor = useColor(color);
  const centerColor = useColor('highlight');
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={PETALS_PATH} fill={petalColor} />
      <Circle cx={50} cy={52} r={5} fill={centerColor} />
    </Svg>
  );
}
