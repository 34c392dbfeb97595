import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { User } from '@/domain/users/user';
import { useLinkedEmail } from '@/features/auth/hooks/useLinkedEmail';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { UserName } from '@/shared/components/ui/UserName';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Shows the linked address, or invites an anonymous member to link one. */
export function AccountCard(): ReactNode {
  const user = useCurrentUser();
  return user.emailVerified ? (
    <LinkedAccountCard user={user} />
  ) : (
    <LinkInvitationCard user={user} />
  );
}

function LinkedAccountCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const email = useLinkedEmail();
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <Avatar user={user} size={48} />
      <View className="flex-1">
        <UserName user={user} />
        <Typography variant="caption">{email}</Typography>
      </View>
      <View accessible role="img" aria-label={t('settings.verified')}>
        <Icon name="shield-checkmark" size={24} color="success" />
      </View>
    </Card>
  );
}

function LinkInvitationCard({ user: { totalPoints } }: { user: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3 rounded-card bg-secondary-soft p-3.5">
      <View className="flex-row items-center gap-3">
        <Icon name="shield-checkmark" size={34} color="secondary" />
        <View className="flex-1">
          <PhraseText variant="strong">
            {totalPoints > 0
              ? t('settings.protectPoints', { count: totalPoints })
              : t('settings.protectAccount')}
          </PhraseText>
          <PhraseText variant="caption">{t('settings.linkBenefit')}</PhraseText>
        </View>
      </View>
      <Button label={t('auth.linkEmail')} variant="secondary" isCompact href="/link-email" />
    </View>
  );
}
