import { PALETTES, type ColorToken } from './colors';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function calculateLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS: ColorToken[] = [
  'foreground',
  'muted',
  'link',
  'teal',
  'yellow',
  'coral',
  'blue',
];
const TEXT_PAIRS: ColorToken[][] = [
  ...TEXT_TOKENS.flatMap((token): ColorToken[][] => [
    [token, 'canvas'],
    [token, 'panel'],
  ]),
  ['onBrand', 'brand'],
  ['onBrand', 'brandDark'],
  ['foreground', 'divider'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5', (textToken, backgroundToken) => {
    expect(calculateContrast(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each<ColorToken>(['canvas', 'panel'])(
    'gives an outline on %s a contrast of 3',
    (backgroundToken) => {
      expect(calculateContrast(colors.outline, colors[backgroundToken])).toBeGreaterThanOrEqual(3);
    },
  );
});
