import { CATEGORY_COLORS } from './categoryColors';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const TONES = ['primary', 'secondary', 'points', 'success', 'danger'];
const TEXT_PAIRS = [
  ...['text', 'text-muted', ...TONES].flatMap((token) => [
    [token, 'canvas'],
    [token, 'surface'],
    [token, 'surface-muted'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}-soft`],
    ['text-muted', `${tone}-soft`],
    ['on-primary', tone],
  ]),
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.keys(CATEGORY_COLORS))('category %s has a contrast of 4.5', (category) => {
  const { foreground, background } = CATEGORY_COLORS[category];
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
