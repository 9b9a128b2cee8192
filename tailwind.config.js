const path = require('node:path');

const textVariants = require('./src/themes/textVariants.json');
const themes = require('./src/themes/themes.json');

function mapValues(record, mapValue) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, mapValue(value, name)]),
  );
}

const { colors, radii } = themes.burgundy;

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Token values are CSS variables, which ThemeScope sets at run time.
    colors: {
      transparent: 'transparent',
      scrim: 'rgb(0 0 0 / 0.55)',
      ...mapValues(colors, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontSize: mapValues(textVariants, ({ fontSize }) => `${fontSize}px`),
    lineHeight: mapValues(textVariants, ({ lineHeight }) => `${lineHeight}px`),
    extend: { borderRadius: mapValues(radii, (_, name) => `var(--radius-${name})`) },
  },
};
