import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { Dialog } from '@/shared/components/ui/Dialog';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';

/** Says that the form was restored, and offers to clear it. */
export function DraftBanner({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'restored' | 'confirming' | 'cleared'>('restored');

  function clearDraft(): void {
    setState('cleared');
    onClear();
  }

  return (
    <>
      {state !== 'cleared' && (
        <Banner icon="document-text" tone="secondary" message={t('composer.draftRestored')}>
          <Touchable onPress={() => setState('confirming')} className="min-h-11 justify-center">
            <Typography variant="label" color="secondary">
              {t('composer.startOver')}
            </Typography>
          </Touchable>
        </Banner>
      )}
      <Dialog
        isVisible={state === 'confirming'}
        title={t('composer.startOverTitle')}
        message={t('composer.startOverMessage')}
        confirmLabel={t('composer.startOverConfirm')}
        isDestructive
        onConfirm={clearDraft}
        onClose={() => setState('restored')}
      />
    </>
  );
}
