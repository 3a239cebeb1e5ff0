const path = require('node:path');

const { expo: productionConfig } = require('../app.json');

const DEV_APP_ID = 'com.kindose.dev';

/** The production configuration's relative paths start at the repository's root. */
const config = JSON.parse(JSON.stringify(productionConfig), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? path.posix.join('..', value) : value,
);

module.exports = {
  ...config,
  name: 'Kindose Dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: DEV_APP_ID },
  android: { ...config.android, package: DEV_APP_ID },
  web: { output: 'single', favicon: path.join(__dirname, '../assets/favicon.png') },
};
