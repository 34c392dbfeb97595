import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/domain/posts/categories';
import { Tag } from '@/shared/components/ui/Tag';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { useTheme } from '@/shared/theme/useTheme';

interface CategoryTagProps {
  category: Category;
  nameLength?: 'short' | 'full';
}

export function CategoryTag({ category, nameLength = 'short' }: CategoryTagProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const style = CATEGORY_STYLES[category];
  return (
    <Tag
      icon={style.icon}
      tone={style[scheme]}
      label={t(`categories.${category}.${nameLength}`)}
      accessibilityLabel={t(`categories.${category}.full`)}
    />
  );
}
