import type { ReactNode } from 'react';
import type { Category } from '@/domain/posts/categories';
import { Tag } from '@/shared/components/ui/Tag';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { CategorySymbol } from './CategorySymbol';

interface CategoryTagProps {
  category: Category;
  nameLength?: 'short' | 'full';
}

export function CategoryTag({ category, nameLength = 'short' }: CategoryTagProps): ReactNode {
  const { t } = useTranslation();
  const colors = useCategoryColors(category);
  return (
    <Tag
      symbol={<CategorySymbol category={category} size={18} />}
      tone={colors}
      label={t(`categories.${category}.${nameLength}`)}
      accessibilityLabel={t(`categories.${category}.full`)}
    />
  );
}
