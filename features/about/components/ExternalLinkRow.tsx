import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { showToast } from '@/shared/components/ui/toastStore';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { joinDetails, type Detail } from '@/shared/i18n/format';

interface ExternalLinkRowProps {
  icon: IconName;
  label: string;
  details: Detail[];
  url: string;
}

export function ExternalLinkRow({ icon, label, details, url }: ExternalLinkRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      aria-label={`${label}, ${joinDetails(...details)}`}
      onPress={() => void openURL(url).catch(() => showToast(t('about.linkFailed'), 'error'))}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile icon={icon} tone="secondary" />
      <View className="flex-1">
        <Typography>{label}</Typography>
        <DetailLine details={details} />
      </View>
      <Icon name="open-outline" size={18} color="text-muted" />
    </Touchable>
  );
}
