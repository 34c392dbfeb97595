/** A vector drawing. It is text, so that screens, PDFs and web pages share one source. */
export interface Illustration {
  width: number;
  height: number;
  /** The children of the `<svg>` element: paths, circles, ellipses, rectangles and groups. */
  shapes: string;
}

/** Returns an `<svg>` element that is `displayWidth` CSS pixels wide, for a file or inline HTML. */
export function renderSvg(illustration: Illustration, displayWidth = illustration.width): string {
  const { width, height, shapes } = illustration;
  const displayHeight = Math.round((displayWidth * height) / width);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${displayWidth}" height="${displayHeight}" viewBox="0 0 ${width} ${height}" fill="none" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">${shapes}</svg>`;
}
