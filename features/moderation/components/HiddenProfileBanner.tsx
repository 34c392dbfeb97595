import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Banner } from '@/shared/components/ui/Banner';

/** Tells the signed-in user that others cannot see them. */
export function HiddenProfileBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { isUnderReview } = useCurrentUser();
  if (!isUnderReview) return null;
  return (
    <Banner
      icon="eye-off"
      title={t('accountStatus.hiddenTitle')}
      message={t('accountStatus.hiddenMessage')}
      className={className}
    />
  );
}
