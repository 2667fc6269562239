const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.watchFolders.push(...['src', 'contract', 'test/stand-ins'].map((path) => join(__dirname, '..', path)));

module.exports = config;
