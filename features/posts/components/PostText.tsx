import type { ReactNode } from 'react';
import type { Post } from '@/domain/posts/post';
import { FoldedText } from '@/shared/components/ui/FoldedText';
import { Typography } from '@/shared/components/ui/Typography';
import { useGuardedPress } from '@/shared/components/ui/useGuardedPress';
import { openPost } from '../services/openPost';

const CARD_LINE_COUNT = 4;
const DETAIL_LINE_COUNT = 24;

export interface PostTextProps {
  post: Post;
  /** For Post Detail. Otherwise the text is clamped, and links to Post Detail. */
  isExpanded?: boolean;
}

interface TextLayout {
  /** The text is known to need about as many lines as a card has, so it is not clamped. */
  isShort?: boolean;
  className?: string;
}

export function PostText({
  post,
  isExpanded,
  isShort,
  className,
}: PostTextProps & TextLayout): ReactNode {
  const openDetail = useGuardedPress(() => openPost(post.id));
  if (isExpanded) {
    return (
      <FoldedText
        text={post.text}
        foldedLineCount={DETAIL_LINE_COUNT}
        selectable
        className={className}
      />
    );
  }
  return (
    <Typography
      role="link"
      numberOfLines={isShort ? undefined : CARD_LINE_COUNT}
      suppressHighlighting
      onPress={openDetail}
      className={className}
    >
      {post.text}
    </Typography>
  );
}
