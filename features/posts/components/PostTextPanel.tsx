import type { ReactNode } from 'react';
import { View, type TextProps } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { useTheme } from '@/shared/theme/useTheme';

const MAX_HEADLINE_LENGTH = 120;

interface PostTextPanelProps {
  post: Pick<Post, 'category' | 'text'>;
  textProps?: TextProps;
}

/** The text of a post without photos, on its category's tint. */
export function PostTextPanel({ post, textProps }: PostTextPanelProps): ReactNode {
  const { scheme } = useTheme();
  const style = CATEGORY_STYLES[post.category];

  return (
    <View
      className="min-h-32 justify-center overflow-hidden px-4 py-5"
      style={{ backgroundColor: style[scheme].background }}
    >
      <View className="absolute -bottom-6 -right-3 -rotate-12 opacity-[0.13]">
        <Icon name={style.icon} size={132} color={style[scheme].foreground} />
      </View>
      <Typography
        {...textProps}
        variant={post.text.length > MAX_HEADLINE_LENGTH ? 'body' : 'heading'}
      >
        {post.text}
      </Typography>
    </View>
  );
}
