const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only the workspaces, and the product's source lies outside them.
config.watchFolders.push(
  ...['app', 'assets', 'components', 'lib'].map((name) => path.join(__dirname, '..', name)),
);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
