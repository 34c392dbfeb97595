import type { ReactNode } from 'react';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function EmptyRoutinesView({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      scene="traffic"
      title={t('routines.emptyTitle')}
      message={t('routines.emptyMessage')}
    >
      <Button label={t('routines.add')} icon="add" onPress={onAdd} />
    </EmptyView>
  );
}
