import { useEffect, type ReactNode } from 'react';
import { setPrivacyOptionContract, type PrivacyOption } from '@/domain/users/privacy';
import { useCurrentUser } from '@/shared/account/currentUser';
import type { IconName } from '@/shared/components/ui/Icon';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCheckPhase } from '@/shared/outcomes/confirmOutcome';
import { useChange } from '@/shared/outcomes/useChange';
import type { Tone } from '@/shared/theme/tokens';

interface PrivacyOptionRowProps {
  option: PrivacyOption;
  icon: IconName;
  tone: Tone;
  description?: string;
}

export function PrivacyOptionRow(props: PrivacyOptionRowProps): ReactNode {
  const { option, icon, tone, description } = props;
  const { t } = useTranslation();
  const checkPhase = useCheckPhase();
  const storedValue = useCurrentUser()[option];
  const { mutate, reset, variables, isPending, isSuccess } = useChange(setPrivacyOptionContract, {
    successMessage: t('privacy.saved'),
    onError: showErrorToast,
  });

  // The requested value stays until the profile's listener, which can follow the response, has it.
  useEffect(() => {
    if (isSuccess && variables.isEnabled === storedValue) reset();
  }, [isSuccess, variables, storedValue, reset]);

  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      label={t(`privacy.options.${option}`)}
      description={isPending && checkPhase ? t(`outcomes.${checkPhase}`) : description}
      isOn={isPending || isSuccess ? variables.isEnabled : storedValue}
      onChange={(isEnabled) => mutate({ option, isEnabled })}
    />
  );
}
