import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_POST_TEXT_LENGTH } from '@/domain/posts/postInput';
import { TextField } from '@/shared/components/ui/TextField';
import { translateIssue } from '@/shared/i18n/errorMessages';
import type { PostFieldProps } from './postForm';

export function DescriptionField({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'text' });
  return (
    <TextField
      label={t('composer.description')}
      isLabelHidden
      multiline
      placeholder={t('composer.descriptionPlaceholder')}
      lengthLimit={MAX_POST_TEXT_LENGTH}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={translateIssue(fieldState.error)}
    />
  );
}
