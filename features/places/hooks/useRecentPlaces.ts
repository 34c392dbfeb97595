import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { formatPlaceName, placeSchema, type Place } from '@/domain/places/place';
import { useAccount } from '@/shared/account/account';

const MAX_RECENT_COUNT = 6;
const RECENT_PLACES = { name: 'recentPlaces', version: 1, schema: z.array(placeSchema) };
const QUERY_KEY = ['recentPlaces'];

interface RecentPlaces {
  /** Newest first. */
  recentPlaces: Place[];
  addRecentPlace: (place: Place) => void;
}

export function useRecentPlaces(): RecentPlaces {
  const { queryClient, storage } = useAccount();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => storage.read(RECENT_PLACES),
    staleTime: Infinity,
  });
  const recentPlaces = data ?? [];

  function addRecentPlace(place: Place): void {
    const name = formatPlaceName(place, 'en');
    const otherPlaces = recentPlaces.filter((other) => formatPlaceName(other, 'en') !== name);
    const places = [place, ...otherPlaces].slice(0, MAX_RECENT_COUNT);
    queryClient.setQueryData(QUERY_KEY, places);
    storage.writeInBackground(RECENT_PLACES, places);
  }

  return { recentPlaces, addRecentPlace };
}
