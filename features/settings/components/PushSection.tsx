import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushToggle, Settings } from '@/domain/users/settings';
import { PushPermissionCard } from '@/features/notifications/push/PushPermissionCard';
import { useAccount } from '@/shared/account/account';
import type { IconName } from '@/shared/components/ui/Icon';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useSubscription, type Subscribe } from '@/shared/firebase/useSubscription';
import type { Tone } from '@/shared/theme/tokens';
import { saveSettings, watchSettings } from '../services/settingsRepository';

const TOGGLES: { name: PushToggle; icon: IconName; tone: Tone }[] = [
  { name: 'pushLikes', icon: 'heart', tone: 'primary' },
  { name: 'pushComments', icon: 'chatbubble', tone: 'success' },
  { name: 'pushTips', icon: 'gift', tone: 'secondary' },
  { name: 'pushRankUps', icon: 'trophy', tone: 'points' },
];

export function PushSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const subscribe = useCallback<Subscribe<Settings>>(
    (observer) => watchSettings(account, observer),
    [account],
  );
  const { value: settings, error, retry } = useSubscription(subscribe);

  return (
    <>
      <SectionLabel>{t('settings.pushTitle')}</SectionLabel>
      <LoadErrorBanner error={error} onRetry={retry} offlineMessage={t('settings.pushOffline')} />
      <PushPermissionCard />
      <RowGroup>
        {TOGGLES.map(({ name, icon, tone }) => (
          <SwitchRow
            key={name}
            icon={icon}
            tone={tone}
            label={t(`settings.${name}`)}
            isOn={settings?.[name]}
            onChange={(isOn) => void saveSettings(account, { [name]: isOn }).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </>
  );
}
