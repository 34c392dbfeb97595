import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findAreaLandmark, getAreaName } from '@/domain/areas/areas';
import type { Category } from '@/domain/posts/categories';
import { openPrefilledPost } from '@/features/composer/newPost/prefill';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';

interface FirstDeedInvitationProps {
  areaCode: string;
  category: Category | null;
}

/** The empty state of an area's feed. Its button opens New Post with the area as the place. */
export function FirstDeedInvitation({ areaCode, category }: FirstDeedInvitationProps): ReactNode {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const area = getAreaName(areaCode, i18n.language);

  function openNewPost(): void {
    const landmark = findAreaLandmark(areaCode);
    const place = landmark ? { landmark, label: null, isNearby: false } : null;
    openPrefilledPost(account, category ? { place, category } : { place });
  }

  return (
    <EmptyView
      scene={category ?? 'community'}
      title={t('areas.emptyTitle', { area })}
      message={
        category
          ? t('areas.emptyCategoryMessage', { category: t(`categories.${category}.full`) })
          : t('areas.emptyMessage')
      }
    >
      <Button icon="add" label={t('areas.postHere')} onPress={openNewPost} />
    </EmptyView>
  );
}
