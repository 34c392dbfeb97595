import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Sheet } from '@/shared/components/ui/Sheet';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { translateError } from '@/shared/i18n/errorMessages';
import { FeeBreakdown } from './FeeBreakdown';
import { useRequestPayout } from './useRequestPayout';

/** "Request cash-out", with the sheet that shows the fee and asks for confirmation. */
export function CashOutButton({
  balance,
  isDisabled,
}: {
  balance: number;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  // Fixed when the sheet opens: a retry reuses the id, and a new tip does not change the points.
  const [request, setRequest] = useState({ id: '', points: 0 });

  const { mutate, reset, error, isPending } = useRequestPayout(request, {
    onSuccess: ({ yenAmount }) => {
      closeSheet();
      showToast(t('earnings.payoutTitles.requested', { yen: yenAmount }));
    },
    onError: (requestError) => {
      if (!isConfirming) showErrorToast(requestError);
    },
  });

  function openSheet(): void {
    reset();
    setRequest({ id: randomUUID(), points: balance });
    setIsConfirming(true);
  }

  function closeSheet(): void {
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t('earnings.request')}
        isDisabled={isDisabled}
        isBusy={isPending}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isConfirming}
        title={t('earnings.confirmTitle', { count: request.points })}
        onClose={closeSheet}
      >
        <View className="rounded-card bg-canvas p-4">
          <FeeBreakdown points={request.points} />
        </View>
        <PhraseText variant="caption" color="text-muted" className="text-center">
          {t('earnings.confirmNotice')}
        </PhraseText>
        <InlineError message={error && translateError(error)} />
        <Button label={t('earnings.confirm')} isBusy={isPending} onPress={mutate} />
        <Button
          label={t('ui.cancel')}
          variant="neutral"
          isDisabled={isPending}
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}
