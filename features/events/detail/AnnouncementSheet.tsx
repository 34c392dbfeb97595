import { MAX_EVENT_TEXT_LENGTHS, sendAnnouncementContract } from '@/domain/events/eventInput';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Sheet } from '@/shared/components/ui/Sheet';
import { showToast } from '@/shared/components/ui/toastStore';
import { submitChange } from '@/shared/outcomes/submitChange';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const formSchema = sendAnnouncementContract.input.pick({ text: true });

interface AnnouncementSheetProps {
  eventId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Closing the sheet keeps the typed text. */
export function AnnouncementSheet({ eventId, ...sheetProps }: AnnouncementSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { text: '' } });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (text: string) =>
      submitChange(
        account,
        sendAnnouncementContract,
        { eventId, id: randomUUID(), text },
        t('events.announcementSent'),
      ),
    onSuccess() {
      form.reset();
      sheetProps.onClose();
      showToast(t('events.announcementSent'));
    },
  });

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
        onPress={() => void form.handleSubmit(({ text }) => mutate(text))()}
      />
    </Sheet>
  );
}
