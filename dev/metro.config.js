const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

// expo-sqlite runs on WebAssembly in a browser; PDFs embed WOFF2 fonts.
config.resolver.assetExts.push('wasm', 'woff2');
config.watchFolders.push(path.join(__dirname, '..'));
if (process.env.METRO_WORKERS) config.maxWorkers = Number(process.env.METRO_WORKERS);

module.exports = config;
