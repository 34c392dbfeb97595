import { encode } from 'uqr';

// ISO/IEC 18004 requires a light margin of 4 modules.
const QUIET_ZONE_MODULES = 4;

/** Returns an SVG document that fills its container. It is black on white in every scheme, for scanners. */
export function renderQrCodeSvg(text: string): string {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"><rect width="${size}" height="${size}" rx="2" fill="#fff"/><path d="${path}" fill="#000"/></svg>`;
}
