const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const nativewindOptions = require('../nativewind.config');

// Start Expo in this directory. nativewind omits native styles if it is not the working directory.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withNativeWind(config, nativewindOptions);
