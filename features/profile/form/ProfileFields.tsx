import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { getPrefectureName } from '@/domain/places/prefectures';
import { MAX_DISPLAY_NAME_LENGTH, type ProfileInput } from '@/domain/users/profile';
import { PrefectureSheet } from '@/shared/components/PrefectureSheet';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AvatarField } from './AvatarField';

interface FieldProps {
  control: Control<ProfileInput>;
}

export function ProfileFields({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-5 pt-2">
      <AvatarField control={control} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profileForm.displayName')}
        placeholder={t('profileForm.displayNamePlaceholder')}
        autoComplete="nickname"
        returnKeyType="done"
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
      />
      <PrefectureField control={control} />
    </View>
  );
}

function PrefectureField({ control }: FieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name: 'prefecture' });
  const sheet = useOverlay();
  const nullLabel = t('profileForm.noPrefecture');

  return (
    <View className="gap-2">
      <RowGroup title={t('profileForm.optionalPrefecture')}>
        <LinkRow
          icon="location"
          fieldName={t('profileForm.prefecture')}
          label={field.value ? getPrefectureName(field.value, i18n.language) : nullLabel}
          onPress={sheet.open}
        />
      </RowGroup>
      <PrefectureSheet
        {...sheet.props}
        title={t('profileForm.prefecture')}
        nullLabel={nullLabel}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </View>
  );
}
