import path from 'node:path';

import { type Font, openSync } from 'fontkit';

import { memoizeRecent } from '@/domain/common/memoizeRecent';
import { FONT_FAMILIES } from '@/theme/typography';

export function getFontPath(fontFamily: string): string {
  const packageName = fontFamily.startsWith('Poppins') ? 'poppins' : 'stix-two-text';
  const weight = fontFamily.slice(fontFamily.indexOf('_') + 1);
  return path.resolve('node_modules/@expo-google-fonts', packageName, weight, `${fontFamily}.ttf`);
}

export const loadFont = memoizeRecent(
  Object.keys(FONT_FAMILIES).length,
  (fontFamily) => openSync(getFontPath(fontFamily)) as Font,
);
