import { applyPan, applyZoom } from './zoomTransform';

// The photo shows as 400×300 at scale 1.
const LAYOUT = { frame: { width: 400, height: 800 }, photo: { width: 1_600, height: 1_200 } };
const CENTER = { x: 200, y: 400 };

test('applyZoom keeps the point under the focus in position', () => {
  const zoom = { factor: 2, focus: { x: 300, y: 400 } };

  expect(applyZoom({ scale: 1, x: 0, y: 0 }, zoom, LAYOUT)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('applyZoom stops at scale 4', () => {
  expect(applyZoom({ scale: 3, x: 0, y: 0 }, { factor: 2, focus: CENTER }, LAYOUT).scale).toBe(4);
});

test('applyZoom centres a photo that is zoomed out fully', () => {
  const zoom = { factor: 0.1, focus: CENTER };

  expect(applyZoom({ scale: 4, x: 500, y: 90 }, zoom, LAYOUT)).toEqual({ scale: 1, x: 0, y: 0 });
});

test('applyPan stops at the edges of the photo', () => {
  const result = applyPan({ scale: 4, x: 0, y: 0 }, { x: 9_000, y: -9_000 }, LAYOUT);

  expect(result).toEqual({ scale: 4, x: 600, y: -200 });
});
