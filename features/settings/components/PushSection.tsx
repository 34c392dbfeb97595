import type { ReactNode } from 'react';
import type { PushToggle } from '@/domain/users/settings';
import { PushPermissionCard } from '@/features/notifications/push/PushPermissionCard';
import { useSettings } from '@/features/users/hooks/useSettings';
import type { IconName } from '@/shared/components/ui/Icon';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Tone } from '@/shared/theme/tokens';

const TOGGLES: { name: PushToggle; icon: IconName; tone: Tone }[] = [
  { name: 'pushLikes', icon: 'heart', tone: 'primary' },
  { name: 'pushComments', icon: 'chatbubble', tone: 'success' },
  { name: 'pushTips', icon: 'gift', tone: 'secondary' },
  { name: 'pushEvents', icon: 'calendar', tone: 'primary' },
  { name: 'pushRankUps', icon: 'trophy', tone: 'points' },
];

export function PushSection(): ReactNode {
  const { t } = useTranslation();
  const { data: settings, error, retry, changeSettings } = useSettings();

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
            onChange={(isOn) => changeSettings({ [name]: isOn })}
          />
        ))}
      </RowGroup>
    </>
  );
}
