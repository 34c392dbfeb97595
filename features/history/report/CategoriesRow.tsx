import type { ReactNode } from 'react';
import type { Category } from '@/domain/posts/categories';
import { CategoryGrid } from '@/shared/components/CategoryGrid';
import { Button } from '@/shared/components/ui/Button';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface CategoriesRowProps {
  /** Empty for all categories. */
  categories: Category[];
  onChange: (categories: Category[]) => void;
}

/** A multiple choice among all categories. */
export function CategoriesRow({ categories, onChange }: CategoriesRowProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const names = categories.map((category) => t(`categories.${category}.short`));

  function toggleCategory(category: Category): void {
    onChange(
      categories.includes(category)
        ? categories.filter((other) => other !== category)
        : [...categories, category],
    );
  }

  return (
    <>
      <LinkRow
        icon="options"
        label={t('activityReport.categories')}
        value={joinDetails(...names) || t('categories.filter.all')}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('activityReport.categories')}>
        <CategoryGrid
          selectedCategory={categories}
          onSelect={toggleCategory}
          onSelectAll={() => onChange([])}
        />
        <Button label={t('ui.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
