import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

const CENTER_COLOR = '#5A2A6E';
const EDGE_COLOR = '#24101E';

interface CelebrationBackdropProps {
  centerX: `${number}%`;
  centerY: `${number}%`;
}

/** Fills its parent with a dark radial gradient, in both schemes. */
export function CelebrationBackdrop({ centerX, centerY }: CelebrationBackdropProps): ReactNode {
  const gradientId = useId();
  return (
    <View className="absolute inset-0" style={{ backgroundColor: EDGE_COLOR }}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={centerX} cy={centerY} r="62%">
            <Stop offset="0" stopColor={CENTER_COLOR} />
            <Stop offset="1" stopColor={EDGE_COLOR} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
