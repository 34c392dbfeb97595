import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/shared/components/ui/Chip';
import { InlineError } from '@/shared/components/ui/InlineError';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { TextField } from '@/shared/components/ui/TextField';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { PostFieldProps } from './postForm';

const PRESET_MINUTES = ['5', '15', '30', '60', '120'];

export function MinutesField({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'minutes' });
  const [isOtherPressed, setIsOtherPressed] = useState(false);
  const isCustom = isOtherPressed || (field.value !== '' && !PRESET_MINUTES.includes(field.value));
  const errorMessage = translateIssue(fieldState.error);

  function selectPreset(minutes: string): void {
    setIsOtherPressed(false);
    field.onChange(minutes);
  }

  return (
    <View className="gap-2">
      <SectionLabel>{t('composer.minutes')}</SectionLabel>
      <View role="radiogroup" className="-m-[3px] flex-row flex-wrap">
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            shape="block"
            label={minutes}
            accessibilityLabel={t('units.minutes', { count: Number(minutes) })}
            isSelected={!isCustom && field.value === minutes}
            onPress={() => selectPreset(minutes)}
          />
        ))}
        <Chip
          shape="block"
          label={t('composer.otherMinutes')}
          isSelected={isCustom}
          onPress={() => setIsOtherPressed(true)}
        />
      </View>
      {isCustom ? (
        <TextField
          label={t('composer.customMinutes')}
          isLabelHidden
          placeholder={t('composer.customMinutes')}
          keyboardType="number-pad"
          autoFocus={isOtherPressed}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsOtherPressed(true)}
          errorMessage={errorMessage}
        />
      ) : (
        <InlineError message={errorMessage} />
      )}
    </View>
  );
}
