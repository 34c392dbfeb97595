import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/shared/components/ui/Icon';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import {
  savePreferences,
  usePreferences,
  type Preferences,
} from '@/shared/preferences/preferences';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="language"
      icon="language"
      title={t('settings.language')}
      options={[
        { value: 'system', label: t('settings.system') },
        // Each language names itself, so that someone who cannot read the current one finds theirs.
        { value: 'ja', label: '日本語' },
        { value: 'en', label: 'English' },
      ]}
    />
  );
}

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const options = (['system', 'light', 'dark'] as const).map((value) => ({
    value,
    label: t(`settings.${value}`),
  }));
  return (
    <PreferenceRow
      name="appearance"
      icon="contrast"
      title={t('settings.appearance')}
      options={options}
    />
  );
}

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  title: string;
  options: { value: Preferences[Name]; label: string }[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const selectedValue = usePreferences((preferences) => preferences[name]);
  const sheet = useOverlay();

  return (
    <>
      <LinkRow
        icon={icon}
        tone="secondary"
        label={title}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={options}
        selectedValue={selectedValue}
        onSelect={(value) => void savePreferences({ [name]: value }).catch(showErrorToast)}
      />
    </>
  );
}
