import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPrefectureName, PREFECTURES } from '@/domain/places/prefectures';
import { MAX_DISPLAY_NAME_LENGTH, type ProfileInput } from '@/domain/users/profile';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useOverlay } from '@/shared/components/ui/useOverlay';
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
  const codes = [null, ...PREFECTURES.map(({ code }) => code)];

  function getLabel(code: string | null): string {
    return code ? getPrefectureName(code, i18n.language) : t('profileForm.noPrefecture');
  }

  return (
    <View className="gap-2">
      <RowGroup title={t('profileForm.optionalPrefecture')}>
        <LinkRow
          icon="location"
          fieldName={t('profileForm.prefecture')}
          label={getLabel(field.value)}
          onPress={sheet.open}
        />
      </RowGroup>
      <OptionSheet
        {...sheet.props}
        title={t('profileForm.prefecture')}
        options={codes.map((value) => ({ value, label: getLabel(value) }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </View>
  );
}
