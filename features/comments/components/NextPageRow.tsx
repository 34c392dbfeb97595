import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/ui/Button';
import { useIsOnline } from '@/shared/network/connectivity';
import type { Thread } from '../hooks/useThread';

export function NextPageRow({ thread: { pages } }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('comments.showMore')}
      variant="soft"
      icon={isOnline ? 'chevron-down' : 'cloud-offline'}
      isCompact
      isBusy={isOnline && pages?.isLoadingNextPage}
      isDisabled={!isOnline}
      onPress={() => pages?.loadNextPage()}
      className="mx-4 mb-2"
    />
  );
}
