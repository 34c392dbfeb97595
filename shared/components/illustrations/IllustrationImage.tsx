import { Image } from 'expo-image';
import { use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { renderSvg, type Illustration } from '@/domain/illustrations/illustration';
import { IsFirstFrame } from '@/shared/startup/IsFirstFrame';

interface IllustrationImageProps {
  illustration: Illustration;
  width: number;
}

/** A decorative drawing. It is one native view, whatever its number of shapes. */
export function IllustrationImage({ illustration, width }: IllustrationImageProps): ReactNode {
  const source = useMemo(
    () => ({ uri: `data:image/svg+xml;base64,${btoa(renderSvg(illustration, width))}` }),
    [illustration, width],
  );
  const size = { width, height: (width * illustration.height) / illustration.width };
  // Decoding is asynchronous, so the first frame could not show the image.
  if (use(IsFirstFrame)) return <View style={size} />;

  return (
    <Image
      source={source}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="contain"
      style={size}
    />
  );
}
