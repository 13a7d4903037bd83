const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's barcode decoder ships with the app, so that it works with no signal.
config.resolver.assetExts.push('wasm');

module.exports = config;
