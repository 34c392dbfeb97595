import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPlaceName, type Landmark, type Place } from '@/domain/places/place';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';

interface PlaceMapProps {
  place: Place | null;
  className?: string;
}

/** Renders nothing for a place without coordinates, and in a build without a map. */
export function PlaceMap({ place, className = '' }: PlaceMapProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { StaticMap } = useServices();
  if (!place?.landmark || !StaticMap) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('places.map', { name: formatPlaceName(place, i18n.language) })}
      className={`h-32 overflow-hidden rounded-input bg-surface-muted ${className}`}
    >
      <StaticMap center={place.landmark} spanDegrees={getSpanDegrees(place.landmark)} />
    </View>
  );
}

function getSpanDegrees({ station, municipality }: Landmark): number {
  if (station !== null) return 0.012;
  return municipality ? 0.06 : 0.7;
}
