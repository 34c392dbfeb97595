import { useState, type ReactNode } from 'react';
import { useSettings } from '@/features/users/hooks/useSettings';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { SAVED_DRAFT } from './draft';
import { NewPostForm, type NewPostFormProps } from './NewPostForm';
import { usePostPrefill } from './prefill';

export function NewPostScreen({ HeaderAction }: Pick<NewPostFormProps, 'HeaderAction'>): ReactNode {
  const draft = useStoredValue(SAVED_DRAFT);
  const prefill = usePostPrefill();
  const settings = useSettings();
  // The form reads the default audience once, when it mounts. A reconnection must not unmount it.
  const isPending = useIsOnline() && !settings.data && !settings.error;
  const [isLoadingSettings, setIsLoadingSettings] = useState(isPending);
  if (isLoadingSettings && !isPending) setIsLoadingSettings(false);

  return (
    <Page>
      {isLoadingSettings && <NewPostSkeleton />}
      {draft !== undefined && !isLoadingSettings && (
        <NewPostForm draftValues={draft?.values} prefill={prefill} HeaderAction={HeaderAction} />
      )}
    </Page>
  );
}

function NewPostSkeleton(): ReactNode {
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
