import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { emailSchema } from '@/domain/auth/emailCode';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { SceneHeading } from '@/shared/components/ui/IconHeading';
import { InlineError } from '@/shared/components/ui/InlineError';
import { useTranslation } from '@/shared/i18n/useTranslation';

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
  const submitForm = handleSubmit(({ email }) => {
    if (!sending.isPending) sending.mutate(email);
  });

  return (
    <View className="gap-4">
      <SceneHeading scene="letter" title={t('auth.addressTitle')} message={message} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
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
