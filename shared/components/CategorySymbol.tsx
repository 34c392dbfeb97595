import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CATEGORY_SYMBOLS } from '@/domain/illustrations/categorySymbols';
import type { Category } from '@/domain/posts/categories';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';

interface CategorySymbolProps {
  category: Category;
  size: number;
}

export function CategorySymbol({ category, size }: CategorySymbolProps): ReactNode {
  return <IllustrationImage illustration={CATEGORY_SYMBOLS[category]} width={size} />;
}

/** The symbol on a rounded square of the category's tint, for the start of a row. */
export function CategorySymbolTile({ category, size }: CategorySymbolProps): ReactNode {
  const { background } = useCategoryColors(category);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.27, backgroundColor: background }}
    >
      <CategorySymbol category={category} size={Math.round(size * 0.72)} />
    </View>
  );
}
