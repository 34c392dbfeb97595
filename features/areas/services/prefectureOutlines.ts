type PrefectureOutlines = typeof import('@/domain/places/data/prefectureOutlines.json');

/** Returns each prefecture's code and SVG path. */
export function loadPrefectureOutlines(): PrefectureOutlines {
  // An import is evaluated at launch.
  return require('@/domain/places/data/prefectureOutlines.json') as PrefectureOutlines;
}

/** Returns the box around the prefecture's largest land mass, which excludes remote islands. */
export function getMainlandBounds(prefectureCode: string): {
  centerX: number;
  centerY: number;
  height: number;
} {
  const { path = '' } = loadPrefectureOutlines().find(({ code }) => code === prefectureCode) ?? {};
  // Each polygon is `M x y x y … Z`.
  const [polygon = ''] = path.split(/[MZ]/).sort((a, b) => b.length - a.length);
  const coordinates = polygon.split(' ').map(Number);
  const xValues = coordinates.filter((_, index) => index % 2 === 0);
  const yValues = coordinates.filter((_, index) => index % 2 === 1);
  return {
    centerX: (Math.min(...xValues) + Math.max(...xValues)) / 2,
    centerY: (Math.min(...yValues) + Math.max(...yValues)) / 2,
    height: Math.max(...yValues) - Math.min(...yValues),
  };
}
