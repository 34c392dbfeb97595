import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BIO_LENGTH } from '@/domain/users/profile';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { showToast } from '@/shared/components/ui/toastStore';
import { UnknownOutcomeNotice } from '@/shared/components/ui/UnknownOutcomeNotice';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { UnsavedChangesGuard } from '@/shared/navigation/UnsavedChangesGuard';
import { updateProfile } from '../services/profileRepository';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isImportingPhotos = useIsImportingPhotos();
  const { displayName, bio, prefecture, avatarUrl } = useCurrentUser();
  const form = useProfileForm({
    storedProfile: { displayName, bio, prefecture, avatarUrl },
    saveProfile: (input) => updateProfile(account, input),
    onSaved: () => {
      showToast(t('profileForm.saved'));
      goBack();
    },
  });

  const footer = (
    <>
      {form.isSaving && <UnknownOutcomeNotice />}
      <InlineError message={form.errorMessage} />
      <Button
        label={t('profileForm.save')}
        isBusy={form.isSaving}
        isDisabled={!form.isDirty || isImportingPhotos}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Page>
      <PageHeader title={t('profile.edit')} />
      <PageBody footer={footer}>
        <ProfileFields control={form.control} />
        <View className="pt-2">
          <FormTextField
            control={form.control}
            name="bio"
            multiline
            label={t('profileForm.bio')}
            placeholder={t('profileForm.bioPlaceholder')}
            lengthLimit={MAX_BIO_LENGTH}
          />
        </View>
        <PhraseText variant="caption">{t('profileForm.visibility')}</PhraseText>
      </PageBody>
      <UnsavedChangesGuard hasChanges={form.isDirty && !form.isSaving} />
    </Page>
  );
}
