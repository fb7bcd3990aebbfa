const path = require('node:path');
const {
  CONTENT_WIDTHS,
  FONT_FAMILIES,
  FONT_SIZES,
  PALETTES,
  RADII,
} = require('./src/theme/tokens.ts');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]),
  );
}

const formatPixels = (length) => `${length}px`;

module.exports = {
  // Absolute, because the dev entry loads this file from another directory.
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // No `dark:` class is used. In its default mode NativeWind throws in the dev server's page.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles give placeholders this color.
      gray: { 400: 'var(--color-muted)' },
      ...mapValues(PALETTES.light, (_color, name) => `var(--color-${name})`),
    },
    fontSize: mapValues(FONT_SIZES, (lengths) => lengths.map(formatPixels)),
    extend: {
      fontFamily: FONT_FAMILIES,
      // NativeWind's preset would make the color class `border-hairline` a width on phones too.
      borderWidth: { hairline: undefined },
      borderRadius: mapValues(RADII, formatPixels),
      maxWidth: mapValues(CONTENT_WIDTHS, formatPixels),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(PALETTES.dark) },
      }),
  ],
};
