import type { ReactNode } from 'react';
import { useWindowDimensions, View, type TextProps } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Typography } from '@/shared/components/ui/Typography';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { estimateLineCount } from '../services/estimateLineCount';

// Fractions of the window's width.
const SCENE_WIDTH_RATIO = 0.36;
const TEXT_WIDTH_RATIO = 0.4;

const FONT_SIZE = 15;
const MAX_SHORT_LINE_COUNT = 4;

interface PostTextPanelProps {
  post: Pick<Post, 'category' | 'text'>;
  textProps?: TextProps;
}

/** The text of a post without photos: beside its scene if it is short, else beside its symbol. */
export function PostTextPanel({ post, textProps }: PostTextPanelProps): ReactNode {
  const { background } = useCategoryColors(post.category);
  const { width, fontScale } = useWindowDimensions();
  const lineWidthEm = (width * TEXT_WIDTH_RATIO) / (FONT_SIZE * fontScale);
  const isShort = estimateLineCount(post.text, lineWidthEm) <= MAX_SHORT_LINE_COUNT;

  return (
    <View
      className={`mx-3.5 flex-row rounded-button pl-3.5 ${isShort ? 'items-center py-2.5 pr-1' : 'gap-2 py-3.5 pr-2.5'}`}
      style={{ backgroundColor: background }}
    >
      <Typography
        {...textProps}
        numberOfLines={isShort ? undefined : textProps?.numberOfLines}
        className={`flex-1 ${isShort ? 'font-medium' : 'font-normal'}`}
      >
        {post.text}
      </Typography>
      {isShort ? (
        <Scene name={post.category} width={Math.round(width * SCENE_WIDTH_RATIO)} />
      ) : (
        <CategorySymbol category={post.category} size={40} />
      )}
    </View>
  );
}
