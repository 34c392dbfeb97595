import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AmountBreakdown } from '../wallet/AmountBreakdown';
import { TipHeading, type TipRecipient } from './TipHeading';

export interface TipQuote {
  amount: number;
  /** The support balance when the amount was chosen. */
  balance: number;
}

interface TipConfirmationStepProps {
  recipient: TipRecipient;
  quote: TipQuote;
  isSending: boolean;
  error: Error | null;
  onConfirm: () => void;
  onBack: () => void;
}

export function TipConfirmationStep(props: TipConfirmationStepProps): ReactNode {
  const { recipient, quote, isSending, error, onConfirm, onBack } = props;
  const { amount, balance } = quote;
  const { t } = useTranslation();

  return (
    <>
      <TipHeading
        recipient={recipient}
        title={t('tips.confirmTitle', { count: amount, name: recipient.displayName })}
      />
      <View className="rounded-card bg-canvas p-4">
        <AmountBreakdown
          gross={{ label: t('tips.balance'), value: t('wallet.points', { count: balance }) }}
          deduction={{ label: t('tips.amount'), value: t('wallet.points', { count: amount }) }}
          net={{
            label: t('tips.balanceAfter'),
            value: t('wallet.points', { count: balance - amount }),
          }}
        />
      </View>
      <InlineError error={error} />
      <Button label={t('tips.confirm')} icon="gift" isBusy={isSending} onPress={onConfirm} />
      <Button
        label={t('tips.changeAmount')}
        variant="neutral"
        isDisabled={isSending}
        onPress={onBack}
      />
    </>
  );
}
