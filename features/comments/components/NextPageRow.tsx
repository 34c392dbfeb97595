import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/ui/Button';
import { useIsOnline } from '@/shared/network/connectivity';

interface NextPageRowProps {
  isLoading?: boolean;
  onPress: () => void;
}

export function NextPageRow({ isLoading, onPress }: NextPageRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('comments.showMore')}
      variant="soft"
      icon={isOnline ? 'chevron-down' : 'cloud-offline'}
      isCompact
      isBusy={isOnline && isLoading}
      isDisabled={!isOnline}
      onPress={onPress}
      className="mx-4 mb-2"
    />
  );
}
