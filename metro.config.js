const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind's rem is 14 on phones unless told, and 16 in a browser.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
