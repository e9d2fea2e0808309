const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With a right-to-left system language, React Native on Android mirrors rows and swaps `left` and `right`, while touch
 * and page coordinates stay as they are. Sliders would run backward and handles would leave their objects.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, modConfig => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
