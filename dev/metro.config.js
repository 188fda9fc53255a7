const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const projectDirectory = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(projectDirectory);
config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.dirname(projectDirectory));

module.exports = config;
