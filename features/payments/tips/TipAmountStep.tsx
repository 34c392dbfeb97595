import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Wallet } from '@/domain/money/wallet';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import type { LiveResult } from '@/shared/query/useLiveQuery';
import { ConnectionBanner } from '../wallet/ConnectionBanner';
import { TipAmountField } from './TipAmountField';
import type { TipQuote } from './TipConfirmationStep';
import { tipFormSchema, type TipForm } from './tipForm';
import { TipHeading, type TipRecipient } from './TipHeading';

interface TipAmountStepProps {
  recipient: TipRecipient;
  form: TipForm;
  wallet: LiveResult<Wallet>;
  onSubmit: (quote: TipQuote) => void;
}

export function TipAmountStep({
  recipient,
  form,
  wallet,
  onSubmit,
}: TipAmountStepProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const balance = wallet.data?.supportBalance;
  const amount = tipFormSchema.safeParse(useWatch({ control: form.control })).data?.amount;
  const hasLiveBalance = balance !== undefined && isOnline;
  const submitForm = form.handleSubmit((values) => {
    if (hasLiveBalance) onSubmit({ amount: values.amount, balance });
  });

  return (
    <>
      <TipHeading recipient={recipient} title={t('tips.title', { name: recipient.displayName })} />
      <TipAmountField control={form.control} />
      <BalanceRow balance={balance} />
      <ConnectionBanner subscriptions={[wallet]} offlineMessage={t('tips.offline')} />
      {hasLiveBalance && amount !== undefined && amount > balance ? (
        <ShortBalanceNotice amount={amount} balance={balance} />
      ) : (
        <Button
          label={
            amount === undefined ? t('tips.sendWithoutAmount') : t('tips.send', { count: amount })
          }
          isDisabled={!hasLiveBalance}
          onPress={() => void submitForm()}
        />
      )}
    </>
  );
}

function BalanceRow({ balance }: { balance: number | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <Typography className="max-w-full py-2">
        {t('tips.balance')}{' '}
        <Typography variant="strong">
          {balance === undefined ? '–' : t('wallet.points', { count: balance })}
        </Typography>
      </Typography>
      <Button
        label={t('tips.getPoints')}
        variant="text"
        isCompact
        onPress={openShop}
        className="-mx-3"
      />
    </View>
  );
}

function ShortBalanceNotice({ amount, balance }: TipQuote): ReactNode {
  const { t } = useTranslation();
  const message =
    balance < 0 ? t('shop.negativeBalance') : t('tips.shortfall', { count: amount - balance });
  return (
    <>
      <Banner icon="information-circle" message={message} />
      <Button label={t('tips.openShop')} icon="bag-handle" variant="secondary" onPress={openShop} />
    </>
  );
}

function openShop(): void {
  router.navigate('/shop');
}
