import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { PhotoVariant } from '@/domain/media/photos';
import { useServices } from '@/shared/services/appServices';
import { IsFirstFrame } from '@/shared/startup/IsFirstFrame';

const FADE_DURATION_MS = 150;

export interface StoredImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  /** An upload's URL, or the URI of a local file. */
  url: string;
  variant: PhotoVariant;
  /** Loads a photo without a public address: a private post's, or a hidden post's or user's. */
  isHidden?: boolean;
  onError?: () => void;
}

/** Fills its parent once it has loaded. What lies under it is the placeholder. */
export function StoredImage({ isHidden, ...props }: StoredImageProps): ReactNode {
  const { url, variant, ...imageProps } = props;
  const { mediaStore } = useServices();
  const transition = useReducedMotion() ? 0 : FADE_DURATION_MS;
  if (use(IsFirstFrame)) return null;
  if (isHidden) return <HiddenImage {...props} />;

  return (
    <Image
      {...imageProps}
      testID="stored-image"
      source={{ uri: mediaStore.resolveUri(url, variant) }}
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={transition}
      style={StyleSheet.absoluteFill}
    />
  );
}

function HiddenImage({ url, variant, ...imageProps }: StoredImageProps): ReactNode {
  const { onError } = imageProps;
  const { mediaStore } = useServices();
  const { data: uri, isLoadingError } = useQuery({
    queryKey: ['hiddenPhotos', url, variant],
    queryFn: () => mediaStore.fetchHiddenUri(url, variant),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (isLoadingError) onError?.();
  }, [isLoadingError, onError]);

  if (uri === undefined) return null;
  return (
    <Image
      {...imageProps}
      testID="stored-image"
      source={{ uri }}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
