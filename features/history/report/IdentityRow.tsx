import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '@/shared/account/account';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import {
  MAX_IDENTITY_LENGTH,
  reportIdentityFormSchema,
  SAVED_IDENTITY,
  type ReportIdentity,
} from './reportIdentity';

interface IdentityRowProps {
  identity: ReportIdentity;
  onSaved: (identity: ReportIdentity) => void;
}

/** Edits the name on the report. The form outlives its sheet, so closing that loses no text. */
export function IdentityRow({ identity, onSaved }: IdentityRowProps): ReactNode {
  const { t } = useTranslation();
  const { storage } = useAccount();
  const sheet = useOverlay();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportIdentityFormSchema),
    values: identity,
  });
  const { mutate, error } = useMutation({
    mutationFn: (values: ReportIdentity) => storage.write(SAVED_IDENTITY, values),
    onSuccess: (_result, values) => {
      onSaved(values);
      sheet.close();
    },
  });
  const submitForm = handleSubmit((values) => mutate(values));

  return (
    <>
      <LinkRow
        icon="person"
        tone="secondary"
        label={t('activityReport.identity')}
        description={t('activityReport.identityHint')}
        value={identity.fullName || undefined}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('activityReport.identity')}>
        {(['fullName', 'affiliation'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`activityReport.${name}`)}
            autoComplete={name === 'fullName' ? 'name' : 'organization'}
            returnKeyType="done"
            lengthLimit={MAX_IDENTITY_LENGTH}
          />
        ))}
        <Banner icon="lock-closed" tone="secondary" message={t('activityReport.identityNote')} />
        <InlineError error={error} />
        <Button label={t('profileForm.save')} onPress={() => void submitForm()} />
      </Sheet>
    </>
  );
}
