const { LIGHT_COLORS } = require('./shared/theme/tokens');

const tokenColors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map((token) => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: {
    relative: true,
    files: ['./{app,features,shared}/**/*.{ts,tsx}', './dev/standIns/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: tokenColors,
      borderRadius: { input: '14px', button: '16px', card: '20px', sheet: '28px' },
    },
  },
};
