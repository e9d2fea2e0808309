const { version } = require('../package.json');
const privacyManifests = require('./privacyManifest.json');

const APPLICATION_ID = 'com.scribloop.app';
const BACKGROUND_COLOR = '#17141F';
const SURFACE_COLOR = '#231E30';
const PICK_PHOTO_PURPOSE = 'Scribloop opens the photo you choose so that you can trace it or draw on it.';
const SAVE_PHOTO_PURPOSE = 'Scribloop saves your drawing to your photo library.';

/** @param {string} appDirectory Path from the Expo project that uses the configuration to apps/mobile. */
function createExpoConfig(appDirectory) {
  const assetsDirectory = `${appDirectory}/assets`;
  return {
    name: 'Scribloop',
    slug: 'scribloop',
    scheme: 'scribloop',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests,
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: SURFACE_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
      'expo-iap',
      [
        'expo-image-picker',
        { photosPermission: PICK_PHOTO_PURPOSE, cameraPermission: false, microphonePermission: false },
      ],
      [
        'expo-media-library',
        { photosPermission: PICK_PHOTO_PURPOSE, savePhotosPermission: SAVE_PHOTO_PURPOSE, granularPermissions: [] },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: `${assetsDirectory}/splash-icon.png`, imageWidth: 192, backgroundColor: BACKGROUND_COLOR },
      ],
      `${appDirectory}/config/withAndroidBackupRules`,
      `${appDirectory}/config/withLeftToRightLayout`,
    ],
  };
}

module.exports = { createExpoConfig };
