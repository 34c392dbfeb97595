import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { formatPlaceName, type Place } from '@/domain/places/place';
import { placeInputSchema } from '@/domain/places/placeInput';
import { measureText } from '@/domain/text/userText';
import { FullScreenModal } from '@/shared/components/ui/FullScreenModal';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRecentPlaces } from '../hooks/useRecentPlaces';
import { PlacePickerScreen } from '../screens/PlacePickerScreen';

interface PlaceRowProps {
  place: Place | null;
  /** Defaults to a label that calls the place optional. */
  emptyLabel?: string;
  /** Receives only values that placeInputSchema accepts. */
  onChange: (place: Place | null) => void;
}

/** A form's row, for a RowGroup. Closing its picker in any way keeps the selection. */
export function PlaceRow({ place, emptyLabel, onChange }: PlaceRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { recentPlaces, addRecentPlace } = useRecentPlaces();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [editedPlace, setEditedPlace] = useState<Place | null>(null);
  const result = parseEditedPlace(editedPlace);

  function openPicker(): void {
    setEditedPlace(place);
    setIsPickerVisible(true);
  }

  function submitPlace(selectedPlace: Place | null): void {
    setIsPickerVisible(false);
    onChange(selectedPlace);
    if (selectedPlace) addRecentPlace(selectedPlace);
  }

  function closePicker(): void {
    if (result.success) submitPlace(result.data);
  }

  return (
    <>
      <LinkRow
        icon="location"
        fieldName={t('places.title')}
        label={place ? formatPlaceName(place, i18n.language) : (emptyLabel ?? t('places.add'))}
        onPress={openPicker}
      />
      <FullScreenModal isVisible={isPickerVisible} onClose={closePicker}>
        <PlacePickerScreen
          place={editedPlace}
          errorMessage={translateIssue(result.error?.issues[0])}
          recentPlaces={recentPlaces}
          onChange={setEditedPlace}
          onSelectRecent={submitPlace}
          onClose={closePicker}
        />
      </FullScreenModal>
    </>
  );
}

/** Parses the picker's state. A blank label is no label, and with no landmark it is no place. */
function parseEditedPlace(place: Place | null): z.ZodSafeParseResult<Place | null> {
  const hasLabel = measureText(place?.label ?? '') > 0;
  const placeWithoutLabel = place?.landmark ? { ...place, label: null } : null;
  return placeInputSchema.nullable().safeParse(hasLabel ? place : placeWithoutLabel);
}
