import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupEvent } from '@/domain/events/event';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Typography } from '@/shared/components/ui/Typography';
import { UserName } from '@/shared/components/ui/UserName';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function HostLine({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const host = useUserSummary(event.hostId);
  return (
    <ProfileLink userId={event.hostId} className="min-h-11 flex-row items-center gap-2.5">
      <Avatar user={host} />
      <View className="flex-1">
        <UserName user={host} />
        <Typography variant="caption">
          {joinDetails(t('events.hostRole'), event.groupName)}
        </Typography>
      </View>
    </ProfileLink>
  );
}
