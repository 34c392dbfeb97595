import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CATEGORIES, type Category } from '@/domain/posts/categories';
import { Logo } from '@/shared/components/brand/Logo';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { ColorPair } from '@/shared/theme/tokens';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useColorPair, useTheme } from '@/shared/theme/useTheme';
import { CategorySymbol } from './CategorySymbol';

// The window width that one column needs for the longest label at the default text size.
const MIN_COLUMN_WIDTH = 90;
const SYMBOL_SIZE = 36;

interface CategoryGridProps {
  /** Names the group for screen readers, where no heading does. */
  label?: string;
  /** An array makes the tiles checkboxes. */
  selectedCategory: Category | Category[] | null;
  onSelect: (category: Category) => void;
  /** Adds a first tile, "All", which is selected while no category is. */
  onSelectAll?: () => void;
}

/** A choice among all categories. */
export function CategoryGrid(props: CategoryGridProps): ReactNode {
  const { label, selectedCategory, onSelect, onSelectAll } = props;
  const { t } = useTranslation();
  const allColors = useColorPair('primary');
  const role = Array.isArray(selectedCategory) ? 'checkbox' : 'radio';
  const selectedCategories = [selectedCategory ?? []].flat();
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="-m-[3px] flex-row flex-wrap"
    >
      {onSelectAll && (
        <OptionTile
          label={t('categories.filter.all')}
          selectedColors={allColors}
          role={role}
          isSelected={selectedCategories.length === 0}
          onPress={onSelectAll}
        >
          <Logo size={SYMBOL_SIZE} color="petal" />
        </OptionTile>
      )}
      {CATEGORIES.map((category) => (
        <CategoryOption
          key={category}
          category={category}
          role={role}
          isSelected={selectedCategories.includes(category)}
          onPress={() => onSelect(category)}
        />
      ))}
    </View>
  );
}

interface OptionProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function CategoryOption({ category, ...props }: OptionProps & { category: Category }): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionTile
      {...props}
      label={t(`categories.${category}.short`)}
      accessibilityLabel={t(`categories.${category}.full`)}
      selectedColors={useCategoryColors(category)}
    >
      <CategorySymbol category={category} size={SYMBOL_SIZE} />
    </OptionTile>
  );
}

interface OptionTileProps extends OptionProps, PropsWithChildren {
  label: string;
  accessibilityLabel?: string;
  selectedColors: ColorPair;
}

function OptionTile(props: OptionTileProps): ReactNode {
  const { label, accessibilityLabel = label, selectedColors, isSelected, onPress } = props;
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

  return (
    <View className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
      <Touchable
        role={props.role}
        aria-checked={isSelected}
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        className="min-h-16 grow items-center justify-center rounded-input py-1.5"
        style={{ backgroundColor: isSelected ? selectedColors.background : colors.surface }}
      >
        {/* The border is an overlay, so that its width takes no room from the label. */}
        <View
          className={`absolute inset-0 rounded-input ${isSelected ? 'border-[2.5px] border-primary' : 'border border-border'}`}
        />
        {props.children}
        <Typography
          variant="small"
          color={isSelected ? selectedColors.foreground : 'text'}
          className="text-center tracking-[-0.2px]"
        >
          {label}
        </Typography>
      </Touchable>
    </View>
  );
}
