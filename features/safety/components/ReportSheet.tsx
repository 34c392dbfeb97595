import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  createReportContract,
  MAX_REPORT_NOTE_LENGTH,
  reportFormSchema,
  type ReportTarget,
} from '@/domain/safety/report';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { Footnote } from '@/shared/components/ui/Footnote';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Sheet } from '@/shared/components/ui/Sheet';
import { showToast } from '@/shared/components/ui/toastStore';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useChange } from '@/shared/outcomes/useChange';
import { ReportReasonField } from './ReportReasonField';

interface ReportSheetProps extends VisibilityProps {
  target: ReportTarget;
}

/** Keeps its reason and note when it is closed or the report is rejected. */
export function ReportSheet({ target, isVisible, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const { targetType, targetId } = target;
  const { mutate, error, isPending } = useChange(createReportContract, {
    successMessage: t('safety.reportSent'),
    // This runs even if the report has hidden its target and so unmounted the sheet.
    onSuccess() {
      showToast(t('safety.reportSent'));
      onClose();
      // This report may have hidden the user. Unlike a post or a comment, a user has no listener.
      if (targetType === 'user') {
        void queryClient.invalidateQueries({ queryKey: userCache.getKey(targetId) });
      }
    },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const submitForm = handleSubmit((form) =>
    mutate({ ...form, id: randomUUID(), targetType, targetId }),
  );

  return (
    <Sheet
      isVisible={isVisible}
      isBusy={isPending}
      title={t(`safety.report.${target.targetType}`)}
      onClose={onClose}
    >
      <Footnote>{t('safety.reportPrivacy')}</Footnote>
      <ReportReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('safety.note')}
        placeholder={t('safety.notePlaceholder')}
        multiline
        lengthLimit={MAX_REPORT_NOTE_LENGTH}
      />
      <InlineError error={error} />
      <Button label={t('safety.sendReport')} isBusy={isPending} onPress={() => void submitForm()} />
    </Sheet>
  );
}
