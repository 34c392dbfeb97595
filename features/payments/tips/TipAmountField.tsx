import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { getGiftSymbol } from '@/domain/illustrations/gifts';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { TextField } from '@/shared/components/ui/TextField';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { TipForm } from './tipForm';

const PRESET_AMOUNTS = ['10', '50', '100', '500'];

export function TipAmountField({ control }: Pick<TipForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { field: amount, fieldState } = useController({ control, name: 'amount' });
  const { field: isCustom } = useController({ control, name: 'isCustom' });

  function selectPreset(preset: string): void {
    Keyboard.dismiss();
    isCustom.onChange(false);
    amount.onChange(preset);
  }

  function changeCustomAmount(text: string): void {
    isCustom.onChange(true);
    amount.onChange(text);
  }

  function renderPreset(preset: string, index: number): ReactNode {
    const isSelected = !isCustom.value && amount.value === preset;
    const colorClasses = isSelected
      ? 'border-secondary bg-secondary-soft'
      : 'border-border bg-surface';
    return (
      <Touchable
        key={preset}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('wallet.points', { count: Number(preset) })}
        onPress={() => selectPreset(preset)}
        className={`flex-1 items-center rounded-button border-2 py-1.5 ${colorClasses}`}
      >
        <IllustrationImage illustration={getGiftSymbol(index)} width={38} />
        <Typography variant="heading" color={isSelected ? 'secondary' : 'text'}>
          {preset}
        </Typography>
      </Touchable>
    );
  }

  return (
    <>
      <View role="radiogroup" className="flex-row gap-2">
        {PRESET_AMOUNTS.map(renderPreset)}
      </View>
      <TextField
        label={t('tips.customAmount')}
        isLabelHidden
        placeholder={t('tips.customAmount')}
        keyboardType="number-pad"
        value={isCustom.value ? amount.value : ''}
        onChangeText={changeCustomAmount}
        errorMessage={translateIssue(fieldState.error)}
      />
    </>
  );
}
