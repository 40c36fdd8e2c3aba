const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
