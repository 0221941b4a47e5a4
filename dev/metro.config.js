const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview has no sources or packages of its own: it bundles those of the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
