import type { ReactNode } from 'react';
import type { IconName } from '@/shared/components/ui/Icon';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import {
  savePreferences,
  usePreferences,
  type Preferences,
} from '@/shared/preferences/preferences';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  // Each language names itself, so that someone who cannot read the current one finds theirs.
  const labels = { system: t('settings.system'), ja: '日本語', en: 'English' };

  return <PreferenceRow name="language" icon="language" labels={labels} />;
}

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const labels = {
    system: t('settings.system'),
    light: t('settings.light'),
    dark: t('settings.dark'),
  };

  return <PreferenceRow name="appearance" icon="contrast" labels={labels} />;
}

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  labels: Record<Preferences[Name], string>;
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  labels,
}: PreferenceRowProps<Name>): ReactNode {
  const { t } = useTranslation();
  const selectedValue = usePreferences((preferences) => preferences[name]);
  const sheet = useOverlay();

  return (
    <>
      <LinkRow
        icon={icon}
        tone="secondary"
        label={t(`settings.${name}`)}
        value={labels[selectedValue]}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t(`settings.${name}`)}
        options={Object.entries<string>(labels).map(([value, label]) => ({ value, label }))}
        selectedValue={selectedValue}
        onSelect={(value) => void savePreferences({ [name]: value }).catch(showErrorToast)}
      />
    </>
  );
}
