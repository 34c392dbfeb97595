import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Landmark } from '@/domain/places/place';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { Footnote } from '@/shared/components/ui/Footnote';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { locateNearestLandmark } from '../services/locateNearestLandmark';

interface CurrentLocationButtonProps {
  /** States how the position is used. */
  privacyNote: string;
  onLocate: (landmark: Landmark) => void;
}

export function CurrentLocationButton({
  privacyNote,
  onLocate,
}: CurrentLocationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const location = useMutation({ mutationFn: locateNearestLandmark });
  const outcome = location.isError ? 'unavailable' : location.data;

  function requestLocation(): void {
    // This callback is dropped on unmount, so a late position cannot replace a searched place.
    location.mutate(undefined, {
      onSuccess: (result) => typeof result !== 'string' && onLocate(result),
    });
  }

  return (
    <View className="gap-2">
      <Button
        icon="navigate"
        label={t('places.useCurrentLocation')}
        variant="soft"
        isBusy={location.isPending}
        onPress={requestLocation}
      />
      {typeof outcome === 'string' ? (
        <Banner icon="information-circle" message={t(`places.locationFailures.${outcome}`)} />
      ) : (
        <Footnote className="px-2">{privacyNote}</Footnote>
      )}
      {outcome === 'denied' && (
        <Button
          isCompact
          label={t('photos.openSettings')}
          variant="text"
          onPress={() => void openSystemSettings()}
        />
      )}
    </View>
  );
}
