import { router, useLocalSearchParams } from 'expo-router';
import { areaCodeSchema } from '@/domain/areas/areaCode';
import { monthSchema } from '@/domain/points/ranking';
import { getJstMonth } from '@/domain/time/calendar';
import { useNow } from '@/shared/time/useNow';

interface AreaParams {
  /** `undefined` if the route has no valid code. */
  areaCode: string | undefined;
  /** Defaults to the current month. */
  month: string;
  setMonth: (month: string) => void;
}

/** Parses the route's parameters, which a link can set to any text. */
export function useAreaParams(): AreaParams {
  const params = useLocalSearchParams();
  const currentMonth = getJstMonth(useNow());
  return {
    areaCode: areaCodeSchema.safeParse(params.areaCode).data,
    month: monthSchema.safeParse(params.month).data ?? currentMonth,
    setMonth: (month) => router.setParams({ month }),
  };
}
