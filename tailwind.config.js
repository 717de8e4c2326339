const tokens = require('@vialo/design-tokens/tokens.json');

function mapValues(record, mapValue) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, mapValue(value, name)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider sets these variables for the active colour scheme.
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.colors.light, (_value, name) => `var(--color-${name})`),
    },
    extend: {
      borderRadius: mapValues(tokens.radii, (radius) => `${radius}px`),
    },
  },
};
