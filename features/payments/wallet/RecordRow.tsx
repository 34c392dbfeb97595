import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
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
  const numberOfLines = isTruncated ? 1 : undefined;
  const lineClasses = `flex-row items-center justify-between gap-x-3 ${isTruncated ? 'flex-nowrap' : 'flex-wrap'}`;

  return (
    <View testID="wallet-record" className="flex-row items-center gap-3 px-3.5 py-2.5">
      {image}
      <View className="flex-1 gap-0.5">
        <View className={lineClasses}>
          <Typography variant="strong" numberOfLines={numberOfLines} className="shrink">
            {title}
          </Typography>
          {children}
        </View>
        <View className={lineClasses}>
          {detail !== undefined && (
            <Typography variant="caption" numberOfLines={numberOfLines} className="shrink">
              {detail}
            </Typography>
          )}
          <Typography variant="caption" className="max-w-full shrink-0">
            {formatAge(createdAt, useNow())}
          </Typography>
        </View>
      </View>
    </View>
  );
}
