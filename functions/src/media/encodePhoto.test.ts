import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { encodePhoto } from './encodePhoto';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 57/1 58/1' } };
const MAX_FIELD_BYTES = 1_048_487;

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

async function readSizes(files) {
  const metadata = await Promise.all(Object.values(files).map((bytes) => sharp(bytes).metadata()));
  return metadata.map(({ format, width, height }) => `${format} ${width}×${height}`);
}

test('encodePhoto turns 4032×3024 with orientation 6 into upright variants', async () => {
  const source = await createImage(4_032, 3_024).withMetadata({ orientation: 6 }).toBuffer();

  expect(await readSizes(await encodePhoto(source))).toEqual([
    'webp 1200×1600',
    'webp 675×900',
    'webp 180×240',
  ]);
});

test('encodePhoto does not enlarge 800×600', async () => {
  const source = await createImage(800, 600).toBuffer();

  expect(await readSizes(await encodePhoto(source))).toEqual([
    'webp 800×600',
    'webp 800×600',
    'webp 240×180',
  ]);
});

test('encodePhoto removes the GPS tags of a small photo from every variant', async () => {
  const source = await createImage(800, 600).withExif(GPS_EXIF).toBuffer();

  const files = await encodePhoto(source);

  expect(await sharp(source).metadata()).toHaveProperty('exif');
  for (const bytes of Object.values(files)) {
    expect(await sharp(bytes).metadata()).not.toHaveProperty('exif');
  }
});

test('encodePhoto fits 1,600 px of noise into a Firestore field', async () => {
  const raw = { width: 1_600, height: 1_600, channels: 1 };
  const noise = createHash('shake128', { outputLength: raw.width * raw.height }).digest();

  const { full } = await encodePhoto(await sharp(noise, { raw }).jpeg().toBuffer());

  expect(full.length).toBeLessThanOrEqual(MAX_FIELD_BYTES);
});

test('encodePhoto turns transparent pixels white', async () => {
  const create = { width: 8, height: 8, channels: 4, background: '#00000000' };

  const { full } = await encodePhoto(await sharp({ create }).png().toBuffer());

  expect(Math.min(...(await sharp(full).raw().toBuffer()))).toBeGreaterThan(250);
});

test('encodePhoto rejects more than 25 megapixels', async () => {
  const source = await createImage(5_001, 5_000).toBuffer();

  await expect(encodePhoto(source)).rejects.toMatchObject({ code: 'photo-too-large' });
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not an image')],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a truncated JPEG', async () => (await createImage(800, 600).toBuffer()).subarray(0, 900)],
])('encodePhoto rejects %s', async (_, createSource) => {
  await expect(encodePhoto(await createSource())).rejects.toMatchObject({ code: 'photo-invalid' });
});
