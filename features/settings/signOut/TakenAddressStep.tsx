import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TakenAddressProps } from '@/features/auth/components/LinkEmailFlow';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { SceneHeading } from '@/shared/components/ui/IconHeading';
import { InlineError } from '@/shared/components/ui/InlineError';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useSwitchAccount } from './useSignOut';
import { useSignOutWarning } from './useSignOutWarning';

export function TakenAddressStep({
  email,
  customToken,
  onChangeAddress,
}: TakenAddressProps): ReactNode {
  const { t } = useTranslation();
  const warning = useSignOutWarning();
  const switching = useSwitchAccount({ email, customToken });

  return (
    <View className="gap-3">
      <SceneHeading
        scene="signpost"
        title={t('auth.takenTitle')}
        message={t('auth.takenMessage')}
        value={email}
      />
      <Banner icon="warning" title={t('auth.switchWarningTitle')} message={warning.message} />
      <InlineError error={switching.error} />
      <Button
        label={t('auth.changeAddress')}
        isDisabled={switching.isPending}
        onPress={onChangeAddress}
      />
      <Button
        label={t('auth.switchAccount')}
        variant="dangerSoft"
        isBusy={switching.isPending}
        onPress={switching.mutate}
      />
    </View>
  );
}
