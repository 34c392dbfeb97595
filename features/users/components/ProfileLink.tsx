import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { Touchable } from '@/shared/components/ui/Touchable';

interface ProfileLinkProps extends Omit<PressableProps, 'onPress'> {
  userId: string;
}

/** Opens a user's profile from their name or avatar. Around an avatar alone it needs `aria-label`. */
export function ProfileLink({ userId, ...props }: ProfileLinkProps): ReactNode {
  return <Touchable role="link" hitSlop={4} {...props} href={`/user/${userId}`} />;
}
