import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Typography } from '@/shared/components/ui/Typography';

export function PacksUnavailableCard({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-2 p-6">
      <IconTile icon="storefront" tone="secondary" size={56} />
      <Typography role="heading" variant="heading" className="text-center">
        {t('shop.unavailableTitle')}
      </Typography>
      <Typography color="text-muted" className="text-center">
        {t('shop.unavailableMessage')}
      </Typography>
      {onRetry && <Button label={t('ui.retry')} variant="soft" isCompact onPress={onRetry} />}
    </Card>
  );
}
