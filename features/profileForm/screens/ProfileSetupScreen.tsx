import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { profileInputSchema } from '@/domain/users/profile';
import { Logo } from '@/shared/components/brand/Logo';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { Typography } from '@/shared/components/ui/Typography';
import { translateError } from '@/shared/i18n/errorMessages';
import { ProfileFields } from '../components/ProfileFields';
import { useCreateProfile } from '../hooks/useCreateProfile';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutate: createProfile, error, isPending, isSuccess } = useCreateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName: '', prefecture: null },
  });
  const submitForm = handleSubmit((input) => createProfile(input));

  const footer = (
    <>
      <InlineError message={error && translateError(error)} />
      {/* It stays busy after a success, until the profile listener replaces this screen. */}
      <Button
        label={t('profileForm.start')}
        isBusy={isPending || isSuccess}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Page>
      <PageBody footer={footer}>
        <View className="items-center gap-2 px-2 pb-4 pt-8">
          <Logo size={56} />
          <Typography role="heading" variant="title" className="text-center">
            {t('profileForm.setupTitle')}
          </Typography>
          <Typography color="text-muted" className="text-center">
            {t('profileForm.setupMessage')}
          </Typography>
        </View>
        <ProfileFields control={control} />
      </PageBody>
    </Page>
  );
}
