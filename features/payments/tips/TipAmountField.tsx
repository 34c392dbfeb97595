import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { TextField } from '@/shared/components/ui/TextField';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { getTierIcon } from '../wallet/tierIcons';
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
    const color = isSelected ? 'on-primary' : 'secondary';
    return (
      <Touchable
        key={preset}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('wallet.points', { count: Number(preset) })}
        onPress={() => selectPreset(preset)}
        className={`flex-1 items-center gap-0.5 rounded-button pb-2.5 pt-3 ${isSelected ? 'bg-secondary' : 'bg-secondary-soft'}`}
      >
        <Icon name={getTierIcon(index)} size={22} color={color} />
        <Typography variant="heading" color={color}>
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
