import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_EVENT_TEXT_LENGTHS, sendAnnouncementContract } from '@/domain/events/eventInput';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Sheet } from '@/shared/components/ui/Sheet';
import { showToast } from '@/shared/components/ui/toastStore';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useChange } from '@/shared/outcomes/useChange';

const formSchema = sendAnnouncementContract.input.pick({ text: true });

interface AnnouncementSheetProps extends VisibilityProps {
  eventId: string;
}

/** Closing the sheet keeps the typed text. */
export function AnnouncementSheet({ eventId, ...sheetProps }: AnnouncementSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { text: '' } });
  const { mutate, isPending, error } = useChange(sendAnnouncementContract, {
    successMessage: t('events.announcementSent'),
    onSuccess() {
      form.reset();
      sheetProps.onClose();
      showToast(t('events.announcementSent'));
    },
  });

  const submitForm = form.handleSubmit(({ text }) => mutate({ eventId, id: randomUUID(), text }));

  return (
    <Sheet {...sheetProps} title={t('events.announcementTitle')} isBusy={isPending}>
      <FormTextField
        control={form.control}
        name="text"
        label={t('events.announcementLabel')}
        placeholder={t('events.announcementPlaceholder')}
        multiline
        editable={!isPending}
        lengthLimit={MAX_EVENT_TEXT_LENGTHS.announcement}
      />
      <PhraseText variant="caption">{t('events.announcementNote')}</PhraseText>
      <InlineError error={error} />
      <Button
        icon="megaphone"
        label={t('events.sendAnnouncement')}
        isBusy={isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
