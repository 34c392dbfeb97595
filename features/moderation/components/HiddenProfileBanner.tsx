import type { ReactNode } from 'react';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Banner } from '@/shared/components/ui/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Tells the signed-in user that others cannot see them. */
export function HiddenProfileBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { isUnderReview, isHiddenByModerator } = useCurrentUser();
  if (!isUnderReview) return null;
  const state = isHiddenByModerator ? 'hidden' : 'review';
  return (
    <Banner
      icon={isHiddenByModerator ? 'eye-off' : 'hourglass'}
      tone={isHiddenByModerator ? 'danger' : 'points'}
      title={t(`accountStatus.${state}Title`)}
      message={t(`accountStatus.${state}Message`)}
      className={className}
    />
  );
}
