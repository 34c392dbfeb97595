import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { showToast } from '@/shared/components/ui/toastStore';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const { email } = useServices().operator;

  function openMailApp(): void {
    openURL(`mailto:${email}`).catch(() => showToast(t('about.linkFailed'), 'error'));
  }

  return (
    <Touchable
      role="link"
      aria-label={`${t('about.contact')}, ${email}`}
      onPress={openMailApp}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile icon="mail" tone="secondary" />
      <View className="flex-1">
        <Typography>{t('about.contact')}</Typography>
        <Typography variant="caption">{email}</Typography>
      </View>
      <Icon name="open-outline" size={18} color="text-muted" />
    </Touchable>
  );
}
