import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Overlay, type OverlayProps } from './Overlay';
import { PhraseText } from './PhraseText';
import { UnknownOutcomeNotice } from './UnknownOutcomeNotice';
import { useCloseGuard } from './useCloseGuard';

interface DialogProps extends OverlayProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
}

/** Asks for a confirmation. It cannot be cancelled while `isBusy`. */
export function Dialog(props: DialogProps): ReactNode {
  const {
    title,
    message,
    confirmLabel,
    onConfirm,
    cancelLabel,
    isDestructive,
    isBusy,
    error,
    children,
    ...overlayProps
  } = props;
  const { t } = useTranslation();
  const { isLocked, onClose } = useCloseGuard(props);
  const isWaiting = isBusy && !isLocked;

  return (
    <Overlay {...overlayProps} onClose={onClose} placement="center">
      <View role="alertdialog" className="shrink overflow-hidden rounded-sheet bg-surface">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 p-5 pt-6">
          <PhraseText role="heading" variant="subtitle" className="text-center">
            {title}
          </PhraseText>
          <PhraseText color="text-muted" className="mb-2 text-center">
            {message}
          </PhraseText>
          {children}
          {isBusy && <UnknownOutcomeNotice />}
          <InlineError error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={isWaiting ? t('ui.close') : (cancelLabel ?? t('ui.cancel'))}
            variant="neutral"
            isDisabled={isLocked}
            onPress={onClose}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
