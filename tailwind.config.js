const { PALETTES } = require('./src/theme/colors.ts');
const { FONT_FAMILIES, TYPE_SCALE } = require('./src/theme/typography.ts');

const mapTokens = (tokens, createValue) =>
  Object.fromEntries(Object.keys(tokens).map((token) => [token, createValue(token)]));

// The variables are set by src/theme/createThemeVariables.ts.
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a separate font family, so font-semibold selects a family and not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(PALETTES.dark, (token) => `rgb(var(--color-${token}) / <alpha-value>)`),
    },
    fontSize: mapTokens(TYPE_SCALE, (variant) => [
      `var(--size-${variant})`,
      `var(--leading-${variant})`,
    ]),
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: { card: '28px', panel: '20px', button: '16px', field: '14px' },
      spacing: { screen: '20px', block: '14px', touch: '44px', button: '52px' },
    },
  },
};
