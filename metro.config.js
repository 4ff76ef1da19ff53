// Expo's bundler defaults, with modules evaluated on first use so that start-up skips the
// pinyin tables, the camera and every screen that is not yet open.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
