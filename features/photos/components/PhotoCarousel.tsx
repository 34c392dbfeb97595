import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FullScreenModal } from '@/shared/components/ui/FullScreenModal';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { PhotoCounter } from './PhotoCounter';
import { PhotoFrame } from './PhotoFrame';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

interface PhotoCarouselProps {
  /** A post's `photoUrls`, or the local URIs of a queued post. */
  photoUrls: string[];
  /** For a hidden post, whose photos only its author and moderators can load. */
  isHidden?: boolean;
}

/** A post's swipeable photos. A press opens the full-screen viewer. */
export function PhotoCarousel(props: PhotoCarouselProps): ReactNode {
  if (props.photoUrls.length === 0) return null;
  // The key resets the page when a list recycles the card for another post.
  return <CarouselPages key={props.photoUrls.join()} {...props} />;
}

function CarouselPages({ photoUrls, isHidden }: PhotoCarouselProps): ReactNode {
  const [index, setIndex] = useState(0);
  const viewer = useOverlay();

  return (
    <View className="aspect-[3/2] w-full bg-surface-muted">
      <PhotoPager
        photoUrls={photoUrls}
        index={index}
        onIndexChange={setIndex}
        renderPhoto={(url, label) => (
          <PhotoFrame url={url} isHidden={isHidden} label={label} onPress={viewer.open} />
        )}
      />
      <View className="pointer-events-none absolute right-2.5 top-2.5">
        <PhotoCounter index={index} count={photoUrls.length} />
      </View>
      <FullScreenModal isBlack {...viewer.props}>
        <PhotoViewer
          photoUrls={photoUrls}
          isHidden={isHidden}
          initialIndex={index}
          onClose={viewer.close}
        />
      </FullScreenModal>
    </View>
  );
}
