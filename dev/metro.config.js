// Bundles the app's own source for the browser, with SQLite's WebAssembly as an asset.
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phone = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = phone.transformer.getTransformOptions;

module.exports = config;
