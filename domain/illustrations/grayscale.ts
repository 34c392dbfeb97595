import type { Illustration } from './illustration';

const HEX_COLOR = /#[0-9A-F]{6}/gi;

/** Replaces each `#RRGGBB` colour of `illustration` with the grey of the same BT.601 luma. */
export function convertToGrayscale(illustration: Illustration): Illustration {
  const shapes = illustration.shapes.replace(HEX_COLOR, (color) => {
    const readChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
    const luma = 0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5);
    return `#${Math.round(luma).toString(16).padStart(2, '0').repeat(3)}`;
  });
  return { ...illustration, shapes };
}
