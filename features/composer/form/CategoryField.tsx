import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrivacyReminder } from '@/features/photos/components/PrivacyReminder';
import { CategoryGrid } from '@/shared/components/CategoryGrid';
import { InlineError } from '@/shared/components/ui/InlineError';
import { translateIssue } from '@/shared/i18n/errorMessages';
import type { PostFieldProps } from './postForm';

export function CategoryField({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <View className="gap-2">
      <CategoryGrid
        label={t('composer.category')}
        selectedCategory={field.value}
        onSelect={field.onChange}
      />
      <InlineError message={translateIssue(fieldState.error)} />
      <PrivacyReminder category={field.value} />
    </View>
  );
}
