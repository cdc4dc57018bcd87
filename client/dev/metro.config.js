const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '../..');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('lottie', 'wasm');
// This project is not an npm workspace, so Metro does not discover the directories outside it.
config.watchFolders = ['client', 'scenes', 'node_modules'].map((directory) => path.join(repositoryRoot, directory));

module.exports = config;
