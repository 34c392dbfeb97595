import { emailSchema } from '@/domain/auth/emailCode';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { IconHeading } from '@/shared/components/ui/IconHeading';
import { InlineError } from '@/shared/components/ui/InlineError';
import { TextField } from '@/shared/components/ui/TextField';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

const addressFormSchema = z.object({ email: emailSchema });

interface AddressStepProps {
  message: string;
  initialEmail: string;
  onSend: (email: string) => Promise<void>;
}

export function AddressStep({ message, initialEmail, onSend }: AddressStepProps): ReactNode {
  const { t } = useTranslation();
  const sending = useMutation({ mutationFn: onSend });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => {
    if (!sending.isPending) sending.mutate(email);
  });

  return (
    <View className="gap-4">
      <IconHeading icon="mail" title={t('auth.addressTitle')} message={message} />
      <TextField
        label={t('auth.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
        errorMessage={translateIssue(fieldState.error)}
      />
      <InlineError error={sending.error} />
      <Button
        label={t('auth.sendCode')}
        isBusy={sending.isPending}
        onPress={() => void submitForm()}
      />
      <Banner icon="lock-closed" tone="secondary" message={t('auth.addressPrivacy')} />
    </View>
  );
}
