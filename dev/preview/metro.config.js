const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '../..')];

// An export inlines this variable, but Metro's cache key does not include it.
config.cacheVersion = `controller-port:${process.env.EXPO_PUBLIC_CONTROLLER_PORT ?? 'default'}`;

module.exports = config;
