import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError } from '@/domain/api/errors';
import {
  CODE_LENGTH,
  codeSchema,
  normalizeCode,
  RESEND_INTERVAL_SECONDS,
} from '@/domain/auth/emailCode';
import { Button } from '@/shared/components/ui/Button';
import { Footnote } from '@/shared/components/ui/Footnote';
import { SceneHeading } from '@/shared/components/ui/IconHeading';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { translateError, translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import type { PendingCode } from '../services/pendingCode';
import { CodeField } from './CodeField';

interface CodeStepProps extends Pick<PendingCode, 'email' | 'sentAt'> {
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeAddress: () => void;
}

export function CodeStep({
  email,
  sentAt,
  onVerify,
  onResend,
  onChangeAddress,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [issueMessage, setIssueMessage] = useState<string>();
  const verification = useMutation({
    mutationFn: onVerify,
    onError: (error) => {
      if (error instanceof ApiError && error.code === 'code-incorrect') setText('');
    },
  });
  // It stays busy after a success, until the session or the profile replaces this step.
  const isBusy = verification.isPending || verification.isSuccess;

  function submitCode(typedText: string): void {
    const { data: code, error } = codeSchema.safeParse(typedText);
    setIssueMessage(translateIssue(error?.issues[0]));
    if (code) verification.mutate(code);
  }

  function changeText(typedText: string): void {
    if (isBusy) return;
    setText(typedText);
    setIssueMessage(undefined);
    verification.reset();
    if (normalizeCode(typedText).length >= CODE_LENGTH) submitCode(typedText);
  }

  return (
    <View className="gap-4">
      <SceneHeading
        scene="openLetter"
        title={t('auth.codeTitle')}
        message={t('auth.codeMessage')}
        value={email}
      />
      <CodeField
        text={text}
        onChangeText={changeText}
        errorMessage={issueMessage ?? (verification.error && translateError(verification.error))}
      />
      <Button label={t('auth.verifyCode')} isBusy={isBusy} onPress={() => submitCode(text)} />
      <View>
        <ResendButton sentAt={sentAt} onResend={onResend} />
        <Button
          label={t('auth.changeAddress')}
          variant="text"
          isCompact
          isDisabled={isBusy}
          onPress={onChangeAddress}
        />
      </View>
      <Footnote className="px-2">{t('auth.deliveryHint')}</Footnote>
    </View>
  );
}

function ResendButton({ sentAt, onResend }: Pick<CodeStepProps, 'sentAt' | 'onResend'>): ReactNode {
  const { t } = useTranslation();
  const seconds = useResendCountdown(sentAt);
  const { mutate: resendCode, isPending, error } = useMutation({ mutationFn: onResend });

  if (seconds > 0) {
    return (
      <PhraseText color="text-muted" className="py-[11px] text-center">
        {t('auth.resendCountdown', { seconds })}
      </PhraseText>
    );
  }
  return (
    <>
      <InlineError error={error} />
      <Button
        label={t('auth.resendCode')}
        variant="text"
        isCompact
        isBusy={isPending}
        onPress={resendCode}
      />
    </>
  );
}

/** Returns the seconds until a code that was sent at `sentAt` can be replaced. */
function useResendCountdown(sentAt: Date): number {
  const elapsedSeconds = Math.max(0, differenceInSeconds(useNow(1_000), sentAt));
  return Math.max(0, RESEND_INTERVAL_SECONDS - elapsedSeconds);
}
