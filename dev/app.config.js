const { createExpoConfig } = require('@scribloop/mobile/config/createExpoConfig');

const config = createExpoConfig('../apps/mobile');

module.exports = {
  ...config,
  name: `${config.name} Dev`,
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { output: 'single' },
};
