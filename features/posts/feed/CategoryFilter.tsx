import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CATEGORIES, type Category } from '@/domain/posts/categories';
import { Chip } from '@/shared/components/ui/Chip';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { useTheme } from '@/shared/theme/useTheme';

interface CategoryFilterProps {
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryFilter({ selectedCategory, onSelect }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();

  return (
    <View role="radiogroup" className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          label={t('timeline.allCategories')}
          isSelected={selectedCategory === null}
          onPress={() => onSelect(null)}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`categories.${category}.short`)}
            accessibilityLabel={t(`categories.${category}.full`)}
            icon={CATEGORY_STYLES[category].icon}
            iconColor={CATEGORY_STYLES[category][scheme].foreground}
            isSelected={selectedCategory === category}
            onPress={() => onSelect(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
