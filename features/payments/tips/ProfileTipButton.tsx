import type { ReactNode } from 'react';
import type { User } from '@/domain/users/user';
import { Button } from '@/shared/components/ui/Button';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTipAction } from './useTipAction';

export function ProfileTipButton({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useTipAction({ toId: user.id, postId: null });
  if (!openSheet || user.status !== 'active') return null;
  return (
    <Button label={t('tips.profileAction')} icon="gift" variant="secondary" onPress={openSheet} />
  );
}
