import type { z } from 'zod';
import type { Place } from '@/domain/places/place';
import { placeInputSchema } from '@/domain/places/placeInput';
import { measureText } from '@/domain/text/userText';

/** Parses the picker's state. A blank label is no label, and with no landmark it is no place. */
export function parseEditedPlace(place: Place | null): z.ZodSafeParseResult<Place | null> {
  const hasLabel = measureText(place?.label ?? '') > 0;
  const placeWithoutLabel = place?.landmark ? { ...place, label: null } : null;
  return placeInputSchema.nullable().safeParse(hasLabel ? place : placeWithoutLabel);
}
