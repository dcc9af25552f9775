const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Printed pages inline their fonts as WOFF2.
config.resolver.assetExts.push('woff2');

// A module is evaluated on first use, so the launch skips the libraries of other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
