const colors = require('./components/common/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,services}/**/*.{ts,tsx}', './dev/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    // Line heights are about 1.5 em, so that Indic vowel signs above and below a line are not clipped.
    fontSize: {
      xs: ['12px', '18px'],
      sm: ['14px', '21px'],
      base: ['16px', '24px'],
      lg: ['18px', '27px'],
      xl: ['22px', '32px'],
      '2xl': ['34px', '46px'],
    },
  },
};
