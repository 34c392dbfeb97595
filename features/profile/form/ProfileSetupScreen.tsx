import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LeaveSetupButton } from '@/features/auth/components/LeaveSetupButton';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { createProfile } from '../services/profileRepository';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const isImportingPhotos = useIsImportingPhotos();
  // After a success, the profile listener replaces this screen.
  const { control, isSaving, errorMessage, submitForm } = useProfileForm({
    storedProfile: { displayName: '', bio: '', prefecture: null, avatarUrl: null },
    saveProfile: (input) => createProfile(firebase, input),
  });

  const footer = (
    <>
      <InlineError message={errorMessage} />
      <Button
        label={t('profileForm.start')}
        isBusy={isSaving}
        isDisabled={isImportingPhotos}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Page>
      <PageBody footer={footer}>
        <View className="items-center gap-2 px-2 pb-4 pt-8">
          <Typography role="heading" variant="title" className="text-center">
            {t('profileForm.setupTitle')}
          </Typography>
          <PhraseText color="text-muted" className="text-center">
            {t('profileForm.setupMessage')}
          </PhraseText>
        </View>
        <ProfileFields control={control} />
        <LeaveSetupButton />
      </PageBody>
    </Page>
  );
}
