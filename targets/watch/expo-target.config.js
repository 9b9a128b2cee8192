// watchOS is always dark, so the watch app takes the default dark theme.
const { colors } = require('../../src/themes/themes.json').burgundy;

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'DeckleWatch',
  displayName: 'Deckle',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: {
    $accent: colors.accent,
    brand: colors.brand,
    card: colors.card,
    chart: colors.chart,
    onBrand: colors.onBrand,
    text: colors.text,
    textSecondary: colors.textSecondary,
  },
};
