const { getDefaultConfig } = require('expo/metro-config');
const { resolver } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;
config.watchFolders = [`${__dirname}/..`];

module.exports = config;
