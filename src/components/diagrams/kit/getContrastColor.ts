import type { ColorToken } from '@/theme/colors';

/** The token that is legible on an opaque `fill` in both themes. */
export function getContrastColor(fill: ColorToken): ColorToken {
  if (fill === 'yellow') return 'scrim';
  if (['brand', 'brandDark', 'scrim'].includes(fill)) return 'onBrand';
  return ['canvas', 'panel', 'divider'].includes(fill) ? 'foreground' : 'canvas';
}
