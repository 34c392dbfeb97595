import { useAccount } from '@/shared/account/account';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Sheet } from '@/shared/components/ui/Sheet';
import { TextField } from '@/shared/components/ui/TextField';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportIdentityFormSchema),
    values: identity,
  });
  const { mutate, error } = useMutation({
    mutationFn: (values: ReportIdentity) => storage.write(SAVED_IDENTITY, values),
    onSuccess: (_result, values) => {
      onSaved(values);
      setIsSheetVisible(false);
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
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('activityReport.identity')}
        onClose={() => setIsSheetVisible(false)}
      >
        <IdentityField control={control} name="fullName" />
        <IdentityField control={control} name="affiliation" />
        <Banner icon="lock-closed" tone="secondary" message={t('activityReport.identityNote')} />
        <InlineError error={error} />
        <Button label={t('profileForm.save')} onPress={() => void submitForm()} />
      </Sheet>
    </>
  );
}

interface IdentityFieldProps {
  control: Control<ReportIdentity>;
  name: keyof ReportIdentity;
}

function IdentityField({ control, name }: IdentityFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      label={t(`activityReport.${name}`)}
      autoComplete={name === 'fullName' ? 'name' : 'organization'}
      returnKeyType="done"
      lengthLimit={MAX_IDENTITY_LENGTH}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={translateIssue(fieldState.error)}
    />
  );
}
