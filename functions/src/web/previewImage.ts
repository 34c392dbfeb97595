import { renderSvg } from '@/domain/illustrations/illustration';
import { SCENES, type SceneName } from '@/domain/illustrations/scenes';

export const PREVIEW_FILE_NAME = 'preview.jpg';
export const PREVIEW_SIZE = { width: 1_200, height: 630 };

// A chat can crop the image to its central square.
const SCENE_WIDTH = PREVIEW_SIZE.height;
const BACKGROUND_COLOR = '#FFE9F1';

// Previews are JPEG, because LINE shows no WebP or SVG. The native libraries load on first use.

export async function renderPhotoPreview(photo: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(photo).resize(PREVIEW_SIZE).jpeg().toBuffer();
}

export async function renderScenePreview(name: SceneName): Promise<Buffer> {
  const [{ default: sharp }, { Resvg }] = await Promise.all([
    import('sharp'),
    import('@resvg/resvg-js'),
  ]);
  const svg = renderSvg(SCENES[name], SCENE_WIDTH);
  const png = new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
  const background = BACKGROUND_COLOR;
  return sharp(png)
    .resize({ ...PREVIEW_SIZE, fit: 'contain', withoutEnlargement: true, background })
    .flatten({ background })
    .jpeg({ quality: 90 })
    .toBuffer();
}
