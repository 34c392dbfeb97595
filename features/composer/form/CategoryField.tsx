import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CATEGORIES, type Category } from '@/domain/posts/categories';
import { PrivacyReminder } from '@/features/photos/components/PrivacyReminder';
import { Icon } from '@/shared/components/ui/Icon';
import { InlineError } from '@/shared/components/ui/InlineError';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { useTheme } from '@/shared/theme/useTheme';
import type { PostFieldProps } from './postForm';

// The window width that one column needs for the longest label at the default text size.
const MIN_COLUMN_WIDTH = 96;

export function CategoryField({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

  return (
    <View className="gap-2">
      <SectionLabel>{t('composer.category')}</SectionLabel>
      <View role="radiogroup" className="-m-[3px] flex-row flex-wrap">
        {CATEGORIES.map((category) => (
          <View key={category} className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
            <CategoryTile
              category={category}
              isSelected={field.value === category}
              onPress={() => field.onChange(category)}
            />
          </View>
        ))}
      </View>
      <InlineError message={translateIssue(fieldState.error)} />
      <PrivacyReminder category={field.value} />
    </View>
  );
}

interface CategoryTileProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryTile({ category, isSelected, onPress }: CategoryTileProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { foreground, background } = CATEGORY_STYLES[category][scheme];
  const color = isSelected ? 'on-primary' : foreground;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`categories.${category}.full`)}
      onPress={onPress}
      className="min-h-[58px] grow items-center justify-center gap-1 rounded-input py-1.5"
      style={{ backgroundColor: isSelected ? foreground : background }}
    >
      <Icon name={CATEGORY_STYLES[category].icon} size={21} color={color} />
      <Typography variant="small" color={color} className="text-center tracking-[-0.4px]">
        {t(`categories.${category}.short`)}
      </Typography>
    </Touchable>
  );
}
