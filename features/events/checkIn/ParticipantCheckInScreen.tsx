import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { codeSchema } from '@/domain/auth/emailCode';
import type { GroupEvent } from '@/domain/events/event';
import { checkInContract } from '@/domain/events/eventInput';
import { CodeField } from '@/features/auth/components/CodeField';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { Footnote } from '@/shared/components/ui/Footnote';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { showToast } from '@/shared/components/ui/toastStore';
import { Typography } from '@/shared/components/ui/Typography';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useChange } from '@/shared/outcomes/useChange';
import { CodeScanner } from './CodeScanner';

interface ParticipantCheckInScreenProps {
  event: GroupEvent;
  initialCode: string;
  onClose: () => void;
}

/** Scans the host's QR code, or takes its six digits. Without a camera, only the digits remain. */
export function ParticipantCheckInScreen({
  event,
  initialCode,
  onClose,
}: ParticipantCheckInScreenProps): ReactNode {
  const { t } = useTranslation();
  const [method, setMethod] = useState<'scan' | 'type'>(initialCode ? 'type' : 'scan');
  const [hasCamera, setHasCamera] = useState(true);
  const [text, setText] = useState(initialCode);
  const typedCode = codeSchema.safeParse(text).data;
  const { mutate, reset, isPending, error, variables } = useChange(checkInContract, {
    successMessage: t('checkIn.welcome'),
    onSuccess() {
      onClose();
      showToast(t('checkIn.welcome'));
    },
  });
  const errorMessage = error && translateError(error);
  const sentCode = variables?.code;
  const isScanning = hasCamera && method === 'scan';
  const submittableCode = isScanning ? sentCode : typedCode;

  function changeText(newText: string): void {
    setText(newText);
    if (error) reset();
  }

  const footer = (!isScanning || sentCode !== undefined) && (
    <Button
      label={t('checkIn.action')}
      isBusy={isPending}
      isDisabled={!submittableCode}
      onPress={() => submittableCode && mutate({ eventId: event.id, code: submittableCode })}
    />
  );

  return (
    <ScrollPage title={t('checkIn.title')} exit="close" onExit={onClose} footer={footer}>
      {hasCamera ? (
        <SegmentedControl
          options={[
            { value: 'scan', label: t('checkIn.scan') },
            { value: 'type', label: t('checkIn.type') },
          ]}
          selectedValue={method}
          onSelect={setMethod}
        />
      ) : (
        <Banner icon="camera" message={t('checkIn.noCamera')} />
      )}
      <View className="gap-1 py-2">
        <Typography variant="subtitle" className="text-center">
          {event.title}
        </Typography>
        <PhraseText color="text-muted" className="text-center">
          {isScanning ? t('checkIn.scanHint') : t('checkIn.typeHint')}
        </PhraseText>
      </View>
      {isScanning ? (
        <>
          {/* The camera reports a code on every frame. */}
          <CodeScanner
            eventId={event.id}
            onScan={(code) => code !== sentCode && mutate({ eventId: event.id, code })}
            onUnavailable={() => setHasCamera(false)}
          />
          <InlineError message={errorMessage} />
        </>
      ) : (
        <CodeField text={text} onChangeText={changeText} errorMessage={errorMessage} />
      )}
      <Footnote>{t('checkIn.noSignalHint')}</Footnote>
    </ScrollPage>
  );
}
