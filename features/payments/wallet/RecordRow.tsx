import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { Typography } from '@/shared/components/ui/Typography';
import { formatAge } from '@/shared/i18n/format';
import { useNow } from '@/shared/time/useNow';

interface RecordRowProps extends PropsWithChildren {
  image: ReactNode;
  title: string;
  detail: string | undefined;
  /** Keeps `title` and `detail` to one line each, for text that users wrote. */
  isTruncated?: boolean;
  createdAt: Date;
}

/** The layout of a purchase, tip or payout. `children` is its amount or status. */
export function RecordRow({
  image,
  title,
  detail,
  isTruncated,
  createdAt,
  children,
}: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const age = formatAge(createdAt, useNow());

  return (
    <View
      testID="wallet-record"
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 px-3.5 py-2.5"
    >
      {image}
      <View className="min-w-28 flex-1">
        <Typography variant="strong" numberOfLines={isTruncated ? 1 : undefined}>
          {title}
        </Typography>
        {isTruncated && detail ? (
          <View className="flex-row">
            <Typography variant="caption" numberOfLines={1} className="shrink">
              {detail}
            </Typography>
            <Typography variant="caption" className="max-w-[70%] shrink-0">
              {t('ui.separator') + age}
            </Typography>
          </View>
        ) : (
          <DetailLine details={[detail ?? null, age]} />
        )}
      </View>
      {children}
    </View>
  );
}
