import type { ReactNode } from 'react';
import { Button } from '@/shared/components/ui/Button';
import { EmptyCard } from '@/shared/components/ui/EmptyCard';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function PacksUnavailableCard({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyCard
      scene="noticeBoard"
      title={t('shop.unavailableTitle')}
      message={t('shop.unavailableMessage')}
    >
      {onRetry && (
        <Button
          label={t('ui.retry')}
          variant="soft"
          isCompact
          onPress={onRetry}
          className="mb-2 self-stretch"
        />
      )}
    </EmptyCard>
  );
}
