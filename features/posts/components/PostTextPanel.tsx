import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { Scene } from '@/shared/components/illustrations/Scene';
import { estimateLineCount } from '@/shared/components/ui/estimateLineCount';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { PostText, type PostTextProps } from './PostText';

// Fractions of the window's width.
const SCENE_WIDTH_RATIO = 0.36;
const TEXT_WIDTH_RATIO = 0.4;

const FONT_SIZE = 15;
const MAX_SHORT_LINE_COUNT = 4;

/** The text of a post without photos: beside its scene if it is short, else beside its symbol. */
export function PostTextPanel({ post, isExpanded }: PostTextProps): ReactNode {
  const { background } = useCategoryColors(post.category);
  const { width, fontScale } = useWindowDimensions();
  const lineWidthEm = (width * TEXT_WIDTH_RATIO) / (FONT_SIZE * fontScale);
  const isShort = estimateLineCount(post.text, lineWidthEm) <= MAX_SHORT_LINE_COUNT;

  return (
    <View
      className={`mx-3.5 flex-row rounded-button pl-3.5 ${isShort ? 'items-center py-2.5 pr-1' : 'gap-2 py-3.5 pr-2.5'}`}
      style={{ backgroundColor: background }}
    >
      <View className="flex-1">
        <PostText
          post={post}
          isExpanded={isExpanded}
          isShort={isShort}
          className={isShort ? 'font-semibold' : 'font-normal'}
        />
      </View>
      {isShort ? (
        <Scene name={post.category} width={Math.round(width * SCENE_WIDTH_RATIO)} />
      ) : (
        <CategorySymbol category={post.category} size={40} />
      )}
    </View>
  );
}
