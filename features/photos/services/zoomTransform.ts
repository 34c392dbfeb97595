const MAX_SCALE = 4;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A scale about the frame's centre, followed by a translation. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  frame: Size;
  /** At scale 1 the photo fits inside the frame. Only its proportions matter. */
  photo: Size;
}

// A worklet is not hoisted, so each function precedes its callers.

function clampOffset(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = (photoLength - frameLength) / 2;
  return maxOffset <= 0 ? 0 : Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the photo by `change`, and no further than its edges reach. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  change: Point,
  { frame, photo }: ZoomLayout,
): ZoomTransform {
  'worklet';
  const photoScale = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  return {
    scale,
    x: clampOffset(x + change.x, photo.width * photoScale, frame.width),
    y: clampOffset(y + change.y, photo.height * photoScale, frame.height),
  };
}

/** Multiplies the scale by `factor`. What is under `focus`, a point of the frame, stays there. */
export function applyZoom(
  { scale, x, y }: ZoomTransform,
  { factor, focus }: { factor: number; focus: Point },
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const nextScale = Math.min(MAX_SCALE, Math.max(1, scale * factor));
  const growth = nextScale / scale - 1;
  const change = {
    x: (x + layout.frame.width / 2 - focus.x) * growth,
    y: (y + layout.frame.height / 2 - focus.y) * growth,
  };
  return applyPan({ scale: nextScale, x, y }, change, layout);
}
