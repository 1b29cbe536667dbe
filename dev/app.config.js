require('tsx/cjs');
const { createConfig } = require('../app.config.ts');

module.exports = {
  ...createConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};
