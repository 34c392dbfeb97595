import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BIO_LENGTH, type ProfileInput } from '@/domain/users/profile';
import { TextField } from '@/shared/components/ui/TextField';
import { translateIssue } from '@/shared/i18n/errorMessages';

export function BioField({ control }: { control: Control<ProfileInput> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'bio' });
  return (
    <View className="pt-2">
      <TextField
        multiline
        label={t('profileForm.bio')}
        placeholder={t('profileForm.bioPlaceholder')}
        lengthLimit={MAX_BIO_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={translateIssue(fieldState.error)}
      />
    </View>
  );
}
