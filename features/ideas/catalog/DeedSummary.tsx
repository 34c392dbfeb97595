import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '@/domain/posts/categories';
import { CategorySymbolTile } from '@/shared/components/CategorySymbol';
import { Typography } from '@/shared/components/ui/Typography';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

interface DeedSummaryProps {
  category: Category;
  title: string;
  caption: string;
  /** Unlimited by default. */
  maxLineCount?: number;
}

/** The start of an idea's or a routine's row. It takes the width that the row's controls leave. */
export function DeedSummary({
  category,
  title,
  caption,
  maxLineCount,
}: DeedSummaryProps): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 pr-2">
      <CategorySymbolTile category={category} size={useIsNarrow() ? 36 : 46} />
      <View className="flex-1">
        <Typography variant="strong" numberOfLines={maxLineCount}>
          {title}
        </Typography>
        <Typography variant="caption">{caption}</Typography>
      </View>
    </View>
  );
}
