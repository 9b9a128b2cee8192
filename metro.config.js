// Metro calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});
