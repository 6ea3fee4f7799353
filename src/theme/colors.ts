const darkColors = {
  canvas: '#181727',
  panel: '#262748',
  divider: '#303256',
  outline: '#7476A3',
  foreground: '#FFFFFF',
  muted: '#B0B0C4',
  brand: '#5D3EDA',
  brandDark: '#3F2E91',
  onBrand: '#FFFFFF',
  scrim: '#0B0A14',
  link: '#A996FF',
  teal: '#2EC4B6',
  yellow: '#F3C44B',
  coral: '#F46D75',
  blue: '#4F9DDE',
};

export type ColorToken = keyof typeof darkColors;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

/** The five category colors. */
export type AccentToken = Extract<ColorToken, 'link' | 'teal' | 'yellow' | 'coral' | 'blue'>;

const lightColors: Palette = {
  ...darkColors,
  canvas: '#FFFFFF',
  panel: '#EEF0FB',
  divider: '#DCE0F3',
  outline: '#8284A8',
  foreground: '#181727',
  muted: '#585A75',
  link: '#5D3EDA',
  teal: '#0A7268',
  yellow: '#855F00',
  coral: '#BE2F3B',
  blue: '#1D66A6',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: darkColors, light: lightColors };
