const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, 'theme/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  // NativeWind's default of 14 would draw everything an eighth smaller on a phone than on the web.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
