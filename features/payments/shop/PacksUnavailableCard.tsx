import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconHeading } from '@/shared/components/ui/IconHeading';

export function PacksUnavailableCard({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <IconHeading
        icon="storefront"
        tone="secondary"
        title={t('shop.unavailableTitle')}
        message={t('shop.unavailableMessage')}
      />
      {onRetry && <Button label={t('ui.retry')} variant="soft" isCompact onPress={onRetry} />}
    </Card>
  );
}
