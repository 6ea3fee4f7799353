import { PALETTES, type ColorScheme, type Palette } from './colors';

type LogoColors = Pick<Palette, 'brand' | 'foreground' | 'teal' | 'yellow'>;

/** The light palette's teal and yellow are text colors, too dark for the mark. */
export const LOGO_COLORS: Record<ColorScheme, LogoColors> = {
  dark: PALETTES.dark,
  light: { ...PALETTES.dark, foreground: PALETTES.light.foreground },
};

/** Returns the mark, a lever on a triangle, for the screens and for the generated app icons. */
export function createLogoSvg({ brand, foreground, teal, yellow }: LogoColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 250 130">
    <path d="M125 64 L158 121 H92 Z" fill="${brand}" stroke="${brand}" stroke-width="12" stroke-linejoin="round"/>
    <g transform="rotate(-9 125 53)">
      <rect x="2" y="48" width="246" height="10" rx="5" fill="${foreground}"/>
      <circle cx="40" cy="20" r="28" fill="${teal}"/>
      <circle cx="222" cy="33" r="15" fill="${yellow}"/>
    </g>
  </svg>`;
}
