import { vars } from 'nativewind';

import type { Palette } from './colors';
import { TYPE_SCALE } from './typography';

/** Converts "#5D3EDA" to "93 62 218", the form that Tailwind's opacity modifiers need. */
function formatRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

/** Returns the style that defines the variables named in tailwind.config.js. */
export function createThemeVariables(colors: Palette, textScale: number) {
  const variables: Record<string, string> = {};
  for (const [token, hexColor] of Object.entries(colors)) {
    variables[`--color-${token}`] = formatRgbChannels(hexColor);
  }
  for (const [variant, { fontSize, lineHeight }] of Object.entries(TYPE_SCALE)) {
    variables[`--size-${variant}`] = `${Math.round(fontSize * textScale)}px`;
    variables[`--leading-${variant}`] = `${Math.round(lineHeight * textScale)}px`;
  }
  return vars(variables);
}
