import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getAreaName, listEnclosingCodes } from '@/domain/areas/areas';
import type { AreaTotal } from '@/domain/areas/areaTotals';
import { useSettings } from '@/features/users/hooks/useSettings';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Icon } from '@/shared/components/ui/Icon';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { RowList } from '@/shared/components/ui/RowList';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatTotalTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { PagedItems } from '@/shared/query/pagedItems';

type AreaTime = Pick<AreaTotal, 'areaCode' | 'minutes'>;

interface AreaTotalListProps {
  /** In descending order of minutes. */
  totals: PagedItems<AreaTime>;
  header: ReactElement | undefined;
  emptyView: ReactElement | null;
  onSelect: (areaCode: string) => void;
}

/** Ranks areas by their time, and highlights the member's own. */
export function AreaTotalList({ totals, onSelect, ...listProps }: AreaTotalListProps): ReactNode {
  const { prefecture } = useCurrentUser();
  const ownCode = useSettings().data?.townCode ?? prefecture;
  const ownCodes = ownCode === null ? [] : listEnclosingCodes(ownCode);
  const items = totals.items ?? [];

  return (
    <RowList
      {...listProps}
      source={totals}
      getKey={({ areaCode }) => areaCode}
      renderRow={(total) => (
        <AreaTotalRow
          total={total}
          position={items.findIndex(({ minutes }) => minutes === total.minutes) + 1}
          maxMinutes={items[0]?.minutes ?? 0}
          isOwn={ownCodes.includes(total.areaCode)}
          onPress={() => onSelect(total.areaCode)}
        />
      )}
    />
  );
}

interface AreaTotalRowProps {
  total: AreaTime;
  position: number;
  maxMinutes: number;
  isOwn: boolean;
  onPress: () => void;
}

function AreaTotalRow(props: AreaTotalRowProps): ReactNode {
  const { total, position, maxMinutes, isOwn, onPress } = props;
  const { t, i18n } = useTranslation();
  const name = getAreaName(total.areaCode, i18n.language);
  const isActive = total.minutes > 0;
  const time = isActive ? formatTotalTime(total.minutes) : t('areas.noTime');

  return (
    <Touchable
      aria-label={`${name}, ${time}`}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-2.5 py-2.5 pl-2.5 pr-3 ${isOwn ? 'bg-primary-soft' : 'bg-surface'}`}
    >
      <Typography variant="strong" color="text-muted" className="min-w-6 text-center">
        {isActive ? position : '–'}
      </Typography>
      <View aria-hidden className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Typography variant="strong">{name}</Typography>
          <Typography variant={isActive ? 'strong' : 'caption'}>{time}</Typography>
        </View>
        {isActive && <ProgressBar fraction={total.minutes / maxMinutes} label={name} />}
      </View>
      <Icon name="chevron-forward" size={18} color="text-muted" />
    </Touchable>
  );
}
