import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { VerifyEmailPrompt } from '@/features/auth/components/VerifyEmailPrompt';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useWallet } from '../wallet/useWallet';
import { EarlierTipStep } from './EarlierTipStep';
import { TipAmountStep } from './TipAmountStep';
import { TipConfirmationStep, type TipQuote } from './TipConfirmationStep';
import { tipFormSchema } from './tipForm';
import type { TipTarget } from './tipSheetStore';
import { TipSuccessStep } from './TipSuccessStep';
import { useEarlierTips } from './useEarlierTips';
import { useSendTip, type TipIntent } from './useSendTip';

interface TipSheetProps {
  target: TipTarget;
  isOpen: boolean;
  onClose: () => void;
}

export function TipSheet({ target, isOpen, onClose }: TipSheetProps): ReactNode {
  const { emailVerified } = useCurrentUser();
  const recipient = useUserSummary(target.toId);
  const wallet = useWallet();
  const form = useForm({
    resolver: zodResolver(tipFormSchema),
    defaultValues: { amount: '50', isCustom: false },
  });
  const [quote, setQuote] = useState<(TipQuote & TipIntent) | null>(null);
  const sending = useSendTip(target, recipient.displayName);
  const { outcomes, hasEarlierTip } = useEarlierTips();
  const [isAnotherTip, setIsAnotherTip] = useState(false);

  // The sheet belongs to the screen that opened it: it hides for Point Shop, and returns as it was.
  const pathname = usePathname();
  const [originPathname] = useState(pathname);

  function discardQuote(): void {
    sending.reset();
    setQuote(null);
  }

  function renderStep(): ReactNode {
    if (!emailVerified) return <VerifyEmailPrompt reason="tip" />;
    if ((hasEarlierTip && !isAnotherTip) || (quote && !outcomes.data)) {
      return (
        <EarlierTipStep
          outcomes={outcomes}
          onContinue={() => setIsAnotherTip(true)}
          onClose={onClose}
        />
      );
    }
    if (!quote)
      return (
        <TipAmountStep
          recipient={recipient}
          form={form}
          wallet={wallet}
          onSubmit={(newQuote) => setQuote({ ...newQuote, nonce: randomUUID() })}
        />
      );
    if (sending.isSuccess) {
      return <TipSuccessStep recipient={recipient} amount={quote.amount} onClose={onClose} />;
    }
    return (
      <TipConfirmationStep
        recipient={recipient}
        quote={quote}
        isSending={sending.isPending}
        error={sending.error}
        onConfirm={() => sending.mutate(quote)}
        onBack={discardQuote}
      />
    );
  }

  return (
    <Sheet
      isVisible={isOpen && pathname === originPathname}
      isBusy={sending.isPending}
      onClose={onClose}
    >
      {renderStep()}
    </Sheet>
  );
}
