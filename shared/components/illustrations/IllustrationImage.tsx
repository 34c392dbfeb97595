import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { renderSvg, type Illustration } from '@/domain/illustrations/illustration';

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
  return (
    <Image
      source={source}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="contain"
      style={{ width, height: (width * illustration.height) / illustration.width }}
    />
  );
}
