import { buildSingleLineTextSchema } from '../text/userText';
import { isBundledLandmark } from './landmarks';
import { placeSchema } from './place';

export const MAX_PLACE_LABEL_LENGTH = 40;

const placeLabelSchema = buildSingleLineTextSchema({
  minLength: 1,
  maxLength: MAX_PLACE_LABEL_LENGTH,
  tooShort: 'placeRequired',
  tooLong: 'placeLabelTooLong',
});

/** Accepts only the coordinates of a bundled landmark, so no post can hold a device's position. */
export const placeInputSchema = placeSchema
  .extend({ label: placeLabelSchema.nullable() })
  .refine(({ label, landmark }) => label !== null || landmark !== null, 'placeRequired')
  .refine(({ landmark }) => landmark === null || isBundledLandmark(landmark), 'placeRequired');
