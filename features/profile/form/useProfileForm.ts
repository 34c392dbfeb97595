import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { profileInputSchema, type ProfileInput } from '@/domain/users/profile';
import { translateError } from '@/shared/i18n/errorMessages';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import { useServices } from '@/shared/services/appServices';
import { createPhotoUploader } from '@/shared/services/mediaStore/photoUploader';

interface ProfileFormOptions {
  storedProfile: ProfileInput;
  saveProfile: (input: ProfileInput) => Promise<unknown>;
  onSaved?: () => void;
}

interface ProfileForm {
  control: Control<ProfileInput>;
  isDirty: boolean;
  /** Stays true after a success, until the screen closes. */
  isSaving: boolean;
  errorMessage: string | null;
  submitForm: () => void;
}

/** In the form, `avatarUrl` is a local URI from when a photo is picked until it is saved. */
export function useProfileForm(options: ProfileFormOptions): ProfileForm {
  const { storedProfile, saveProfile, onSaved } = options;
  const { mediaStore } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: storedProfile,
  });
  const [uploader] = useState(() =>
    createPhotoUploader((uri) => confirmOutcomeBriefly(() => mediaStore.upload(uri))),
  );

  async function uploadAvatar(formValue: string | null): Promise<string | null> {
    if (formValue === null || formValue === formState.defaultValues?.avatarUrl) return formValue;
    return uploader.ensureUploaded({ fileName: formValue, url: null });
  }

  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: async (input: ProfileInput) =>
      saveProfile({ ...input, avatarUrl: await uploadAvatar(input.avatarUrl) }),
  });
  const submitForm = handleSubmit((input) => mutate(input, { onSuccess: onSaved }));

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: isPending || isSuccess,
    errorMessage: error && translateError(error),
    submitForm: () => void submitForm(),
  };
}
