const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The archive reader serves 7-Zip's WebAssembly and its scripts to a web view.
config.resolver.assetExts.push('wasm', 'txt');

module.exports = config;
