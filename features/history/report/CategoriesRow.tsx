import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORIES, type Category } from '@/domain/posts/categories';
import { Logo } from '@/shared/components/brand/Logo';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { Button } from '@/shared/components/ui/Button';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { joinDetails } from '@/shared/i18n/format';

const SYMBOL_SIZE = 26;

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
        <View className="flex-row flex-wrap gap-2 pb-1">
          <CheckChip
            label={t('categories.filter.all')}
            isChecked={categories.length === 0}
            onPress={() => onChange([])}
          >
            <Logo size={SYMBOL_SIZE} color="petal" />
          </CheckChip>
          {CATEGORIES.map((category) => (
            <CheckChip
              key={category}
              label={t(`categories.${category}.short`)}
              isChecked={categories.includes(category)}
              onPress={() => toggleCategory(category)}
            >
              <CategorySymbol category={category} size={SYMBOL_SIZE} />
            </CheckChip>
          ))}
        </View>
        <Button label={t('ui.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}

interface CheckChipProps extends PropsWithChildren {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

function CheckChip({ label, isChecked, onPress, children }: CheckChipProps): ReactNode {
  const colorClasses = isChecked ? 'border-primary bg-primary-soft' : 'border-border bg-surface';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-full border-2 pl-2.5 pr-3.5 ${colorClasses}`}
    >
      {children}
      <Typography variant="label" color={isChecked ? 'primary' : 'text'}>
        {label}
      </Typography>
    </Touchable>
  );
}
