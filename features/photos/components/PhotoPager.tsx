import { useRef, useState, type ComponentType, type ReactNode, type RefAttributes } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface PhotoPagerProps {
  photoUrls: string[];
  /** The page to show when the pager is laid out. */
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (url: string, label: string) => ReactNode;
  isLocked?: boolean;
  /** Photos with gestures need Gesture Handler's own ScrollView. */
  ScrollComponent?: ComponentType<ScrollViewProps & RefAttributes<ScrollView>>;
}

/** Pages through photos. It mounts a photo only when the one before it is reached. */
export function PhotoPager(props: PhotoPagerProps): ReactNode {
  const {
    photoUrls,
    index,
    onIndexChange,
    renderPhoto,
    isLocked,
    ScrollComponent = ScrollView,
  } = props;
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const pageCount = photoUrls.length;

  return (
    <ScrollComponent
      ref={scrollRef}
      testID="photo-pager"
      horizontal
      pagingEnabled
      scrollEnabled={pageCount > 1 && !isLocked}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={(width) =>
        scrollRef.current?.scrollTo({ x: (width / pageCount) * index, animated: false })
      }
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        if (layoutMeasurement.width === 0) return;
        const nearestIndex = Math.round(contentOffset.x / layoutMeasurement.width);
        onIndexChange(clamp(nearestIndex, 0, pageCount - 1));
      }}
    >
      {photoUrls.map((url, pageIndex) => (
        <View key={url} className="overflow-hidden" style={pageSize}>
          {pageIndex <= index + 1 &&
            renderPhoto(url, t('photos.position', { number: pageIndex + 1, total: pageCount }))}
        </View>
      ))}
    </ScrollComponent>
  );
}
