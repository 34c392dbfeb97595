import type { ReactNode } from 'react';
import type { User } from '@/domain/users/user';
import { ProfileTipButton } from '@/features/payments/tips/ProfileTipButton';
import { UserMenu } from '@/features/safety/components/UserMenu';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { BadgesRow } from './BadgesRow';
import { HeaderButton } from './HeaderButton';
import { ProfileView } from './ProfileView';

/** The profile of anyone but the signed-in user. */
export function MemberProfile({ user }: { user: User }): ReactNode {
  return (
    <ProfileView
      user={user}
      isStacked
      headerActions={<UserMenu userId={user.id} MenuButton={HeaderButton} />}
    >
      <ProfileTipButton user={user} />
      <RowGroup>
        <BadgesRow userId={user.id} />
      </RowGroup>
    </ProfileView>
  );
}
