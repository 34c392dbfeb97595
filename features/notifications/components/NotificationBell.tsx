import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_EXACT_UNREAD_COUNT, useUnreadCount } from '../hooks/useUnreadCount';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const countText =
    unreadCount > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(unreadCount);

  return (
    <Touchable
      aria-label={
        unreadCount > 0 ? t('notifications.bell', { countText }) : t('notifications.title')
      }
      href="/notifications"
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name="notifications-outline" size={26} />
      {unreadCount > 0 && (
        <View className="absolute right-0 top-0 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-canvas bg-primary px-1">
          <Typography variant="tiny" color="on-primary" allowFontScaling={false}>
            {countText}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}
