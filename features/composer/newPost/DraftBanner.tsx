import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/shared/components/ui/Banner';
import { Dialog } from '@/shared/components/ui/Dialog';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import type { PostFieldProps } from '../form/postForm';

interface DraftBannerProps extends PostFieldProps {
  onClear: () => void;
}

/** Names the restored draft by its date, whose field is out of view, and offers to clear it. */
export function DraftBanner({ control, onClear }: DraftBannerProps): ReactNode {
  const { t } = useTranslation();
  const date = formatDay(useWatch({ control, name: 'activityDate' }), useNow());
  const [state, setState] = useState<'restored' | 'confirming' | 'cleared'>('restored');

  function clearDraft(): void {
    setState('cleared');
    onClear();
  }

  return (
    <>
      {state !== 'cleared' && (
        <Banner
          icon="document-text"
          tone="secondary"
          message={t('composer.draftRestored', { date })}
        >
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
