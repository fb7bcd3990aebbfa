const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The production entry and the dev entry are bundled with the same configuration. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
