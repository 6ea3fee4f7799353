import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { TYPE_SCALE, type FontName, type TextVariant } from '@/theme/typography';

// Tailwind generates only the class names that appear whole in the source.
const SIZE_CLASSES: Record<TextVariant, string> = {
  title: 'text-title',
  subtitle: 'text-subtitle',
  heading: 'text-heading',
  body: 'text-body',
  caption: 'text-caption',
  footnote: 'text-footnote',
};

const FONT_CLASSES: Record<FontName, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  math: 'font-math',
  mathItalic: 'font-mathItalic',
};

const COLOR_CLASSES: Record<ColorToken, string> = {
  canvas: 'text-canvas',
  panel: 'text-panel',
  divider: 'text-divider',
  outline: 'text-outline',
  foreground: 'text-foreground',
  muted: 'text-muted',
  brand: 'text-brand',
  brandDark: 'text-brandDark',
  onBrand: 'text-onBrand',
  scrim: 'text-scrim',
  link: 'text-link',
  teal: 'text-teal',
  yellow: 'text-yellow',
  coral: 'text-coral',
  blue: 'text-blue',
};

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the variant's font. */
  font?: FontName;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  font = TYPE_SCALE[variant].font,
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      className={`${SIZE_CLASSES[variant]} ${FONT_CLASSES[font]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
