export const LIGHT_COLORS = {
  canvas: '#FFF7F9',
  surface: '#FFFFFF',
  'surface-muted': '#F8ECF1',
  text: '#2A1622',
  'text-muted': '#755D6B',
  border: '#F2DAE4',
  primary: '#CE1A5E',
  'primary-soft': '#FFEBF1',
  'on-primary': '#FFFFFF',
  secondary: '#4650C8',
  'secondary-soft': '#EBEDFF',
  points: '#8A5200',
  'points-soft': '#FFF1CF',
  success: '#17744A',
  'success-soft': '#E0F5E9',
  danger: '#B9261C',
  'danger-soft': '#FDEBE8',
  /** Text on gradients and photos, which do not change with the scheme. */
  'on-media': '#FFFFFF',
  /** Decoration only: the logo's centre, progress and petals. */
  highlight: '#FFC940',
  petal: '#F78FB5',
} as const;

export type ColorToken = keyof typeof LIGHT_COLORS;
export type HexColor = `#${string}`;
export type Color = ColorToken | HexColor;
export type Colors = Record<ColorToken, HexColor>;

/** A colour that has a `-soft` background. */
export type Tone = 'primary' | 'secondary' | 'points' | 'success' | 'danger';

export interface ColorPair {
  foreground: HexColor;
  background: HexColor;
}

export const DARK_COLORS: Colors = {
  canvas: '#181017',
  surface: '#251A23',
  'surface-muted': '#32242F',
  text: '#FBEFF4',
  'text-muted': '#B9A3B0',
  border: '#3D2C39',
  primary: '#FF7AA8',
  'primary-soft': '#45202F',
  'on-primary': '#2B0A17',
  secondary: '#A9B0FF',
  'secondary-soft': '#2A2C55',
  points: '#FFCF6B',
  'points-soft': '#40300F',
  success: '#6FD9A3',
  'success-soft': '#173626',
  danger: '#FF958A',
  'danger-soft': '#471E1B',
  'on-media': '#FFFFFF',
  highlight: '#FFC940',
  petal: '#F78FB5',
};

/** Marks a day that has a deed, in both schemes. */
export const BLOSSOM_COLOR = '#F0588F';

export const HEADER_GRADIENT = ['#CE1A5E', '#9C1660'] as const;
export const SUPPORT_GRADIENT = ['#545ED8', '#3841B0'] as const;

/** The map's steps, from no activity to the most. */
export const MAP_SCALE_COLORS = {
  light: ['#F1E0E8', '#FBC0D6', '#F78FB5', '#E64C88', '#B80F50'],
  dark: ['#43313F', '#7A3554', '#B04673', '#E8649A', '#FFA9C8'],
} as const;

export const RANK_COLORS = {
  S: { gradient: ['#FFD75E', '#E89A0C'], letter: '#4A2C00' },
  A: { gradient: ['#E5397B', '#A9124E'], letter: '#FFFFFF' },
  B: { gradient: ['#6670E8', '#3841B0'], letter: '#FFFFFF' },
  C: { gradient: ['#23955F', '#146541'], letter: '#FFFFFF' },
} as const;

export const CARD_SHADOW = { boxShadow: '0 6px 16px rgba(156, 22, 96, 0.06)' };
export const FLOATING_SHADOW = { boxShadow: '0 6px 16px rgba(90, 10, 50, 0.24)' };

/** The layouts are designed for text of up to 200%. */
export const MAX_FONT_SCALE = 2;

/** Limits text in a bar that does not scroll, so that large text leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Limits text in a tile of a grid whose column count is fixed. */
export const MAX_TILE_FONT_SCALE = 1.4;

export const MOTION_DURATION_MS = 250;
