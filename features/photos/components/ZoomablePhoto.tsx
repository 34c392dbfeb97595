import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { StoredImage } from '@/shared/components/StoredImage';
import { Icon } from '@/shared/components/ui/Icon';
import { DARK_COLORS } from '@/shared/theme/tokens';
import { useZoomGesture, type ZoomControls } from '../hooks/useZoomGesture';
import type { Size } from '../services/zoomTransform';

interface ZoomablePhotoProps extends ZoomControls {
  url: string;
  isHidden?: boolean;
  label: string;
}

export function ZoomablePhoto({
  url,
  isHidden,
  label,
  ...controls
}: ZoomablePhotoProps): ReactNode {
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const [photo, setPhoto] = useState<Size>();
  const { gesture, zoomStyle } = useZoomGesture({ frame, photo: photo ?? frame }, controls);
  const imageProps = { url, isHidden, contentFit: 'contain' } as const;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
        className="flex-1"
      >
        <Animated.View
          style={[{ flex: 1, alignItems: 'center', justifyContent: 'center' }, zoomStyle]}
        >
          <Icon name="image" size={56} color={DARK_COLORS.border} />
          {/* The card's variant is cached, so it shows immediately, and offline. */}
          <StoredImage
            {...imageProps}
            variant="card"
            onLoad={({ source: { width, height } }) => setPhoto({ width, height })}
          />
          <StoredImage {...imageProps} variant="full" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
