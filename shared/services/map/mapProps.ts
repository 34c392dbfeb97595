import type { Coordinates } from '@/domain/places/place';

/** A still map that fills its parent, with a marker at `center`. */
export interface MapProps {
  center: Coordinates;
  /** The height of the visible area, in degrees of latitude. */
  spanDegrees: number;
}
