import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/shared/components/ui/Button';
import { SceneHeading } from '@/shared/components/ui/IconHeading';
import { InlineError } from '@/shared/components/ui/InlineError';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface EarlierTipStepProps {
  outcomes: UseQueryResult<string[]>;
  onContinue: () => void;
  onClose: () => void;
}

/** Precedes a new tip, so that nobody repeats one whose response was lost. */
export function EarlierTipStep({ outcomes, onContinue, onClose }: EarlierTipStepProps): ReactNode {
  const { t } = useTranslation();
  const { data: messages, error, isFetching, refetch } = outcomes;

  if (messages) {
    return (
      <>
        <SceneHeading
          scene="postbox"
          title={t('tips.earlierTitle')}
          message={messages.join('\n')}
        />
        <Button label={t('ui.done')} onPress={onClose} />
        <Button label={t('tips.sendAnother')} variant="neutral" onPress={onContinue} />
      </>
    );
  }
  return (
    <>
      <SceneHeading
        scene="postbox"
        title={t('tips.earlierTitle')}
        message={t('tips.earlierUnknown')}
      />
      <InlineError error={error} />
      <Button
        label={isFetching ? t('outcomes.checking') : t('ui.retry')}
        variant="soft"
        isBusy={isFetching}
        onPress={() => void refetch()}
      />
    </>
  );
}
