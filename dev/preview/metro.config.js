const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The archive reader ships 7-Zip and its page as assets.
config.resolver.assetExts.push('wasm', 'txt');

module.exports = config;
