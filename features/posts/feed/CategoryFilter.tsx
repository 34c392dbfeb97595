import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '@/domain/posts/categories';
import { CategoryGrid } from '@/shared/components/CategoryGrid';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { Icon } from '@/shared/components/ui/Icon';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

interface CategoryFilterProps {
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

/** A chip that shows the active filter and opens a sheet of all categories. It shrinks in a row. */
export function CategoryFilter({ selectedCategory, onSelect }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  // A narrow row has room for a category's symbol, but not for its name.
  const hasName = !useIsNarrow() || selectedCategory === null;

  function getName(length: 'short' | 'full'): string {
    return t(
      selectedCategory ? `categories.${selectedCategory}.${length}` : 'categories.filter.all',
    );
  }

  function selectCategory(category: Category | null): void {
    sheet.close();
    onSelect(category);
  }

  return (
    <>
      <Touchable
        aria-label={t('categories.filter.button', { category: getName('full') })}
        onPress={sheet.open}
        className="min-h-11 shrink justify-center"
      >
        <View
          className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${selectedCategory ? 'border-primary bg-primary-soft' : 'border-border bg-surface'}`}
        >
          {selectedCategory ? (
            <CategorySymbol category={selectedCategory} size={20} />
          ) : (
            <Icon name="options-outline" size={16} />
          )}
          {hasName && (
            <Typography
              variant="label"
              color={selectedCategory ? 'primary' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="shrink"
            >
              {getName('short')}
            </Typography>
          )}
        </View>
      </Touchable>
      <Sheet {...sheet.props} title={t('categories.filter.title')}>
        <CategoryGrid
          selectedCategory={selectedCategory}
          onSelect={selectCategory}
          onSelectAll={() => selectCategory(null)}
        />
      </Sheet>
    </>
  );
}
