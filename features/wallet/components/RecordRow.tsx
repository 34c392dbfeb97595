import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '@/shared/components/ui/Typography';
import { formatAge } from '@/shared/i18n/format';
import { useNow } from '@/shared/time/useNow';

interface RecordRowProps extends PropsWithChildren {
  image: ReactNode;
  title: string;
  detail: string | undefined;
  createdAt: Date;
}

/** The layout of a purchase, tip or payout. `children` is its amount or status. */
export function RecordRow({
  image,
  title,
  detail,
  createdAt,
  children,
}: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const age = formatAge(createdAt, useNow());

  return (
    <View testID="wallet-record" className="flex-row items-center gap-3 px-3.5 py-2.5">
      {image}
      <View className="flex-1">
        <Typography variant="strong" numberOfLines={1}>
          {title}
        </Typography>
        <View className="flex-row">
          <Typography variant="caption" color="text-muted" numberOfLines={1} className="shrink">
            {detail}
          </Typography>
          <Typography variant="caption" color="text-muted" className="max-w-full shrink-0">
            {detail ? t('ui.separator') + age : age}
          </Typography>
        </View>
      </View>
      {children}
    </View>
  );
}
