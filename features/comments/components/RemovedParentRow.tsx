import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';

/** The placeholder of a deleted, hidden or blocked root comment that has replies. */
export function RemovedParentRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-surface-muted">
        <Icon name="eye-off" size={16} color="text-muted" />
      </View>
      <View className="flex-1 rounded-button bg-surface-muted px-3 py-2.5">
        <Typography variant="caption">{t('comments.removed')}</Typography>
      </View>
    </View>
  );
}
