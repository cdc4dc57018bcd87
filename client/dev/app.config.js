/* global __dirname */
const { getConfig } = require('expo/config');
const path = require('node:path');

// Config plugins only affect the native projects, which are built from the app's own config.
const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
const { name, slug, version, scheme, userInterfaceStyle, backgroundColor } = appConfig;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
