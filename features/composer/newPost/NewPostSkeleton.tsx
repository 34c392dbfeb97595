import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';

export function NewPostSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('composer.title')} exit="close" />
      <Skeleton className="gap-3 px-4 pt-1">
        <SkeletonBlock className="h-52 rounded-card" />
        <SkeletonBlock className="h-20 rounded-input" />
        <SkeletonBlock className="h-11 rounded-input" />
        <SkeletonBlock className="h-40 rounded-card" />
      </Skeleton>
    </>
  );
}
