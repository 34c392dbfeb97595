import type { ReactNode } from 'react';
import { Button } from '@/shared/components/ui/Button';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useSetBlock } from '../hooks/useSetBlock';

export function UnblockButton({
  userId,
  isCompact,
}: {
  userId: string;
  isCompact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate: setBlock, isPending } = useSetBlock();
  return (
    <Button
      label={t('safety.unblock')}
      variant="soft"
      isCompact={isCompact}
      isBusy={isPending}
      onPress={() => setBlock({ userId, isBlocked: false })}
    />
  );
}
