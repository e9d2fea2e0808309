// Tests, scripts and the dev entry import the app's own copies of its libraries.
const APP_DEPENDENCIES = Object.keys(require('./apps/mobile/package.json').dependencies);
const APP_DEPENDENCY_PATTERN = new RegExp(`^(${APP_DEPENDENCIES.join('|')})$`);

// knip loads the app's configuration, which requires a server address.
process.env.EXPO_PUBLIC_API_URL = 'https://api.scribloop.example';

module.exports = {
  workspaces: {
    '.': {
      entry: ['bench/**/*.bench.{ts,tsx}', 'bench/jest.config.js', 'e2e/screenshots/*.ts', 'e2e/*.spec.ts'],
      paths: { '@test/*': ['./apps/mobile/test/*'] },
      // The Babel preset comes with expo, at the SDK's version.
      ignoreDependencies: [APP_DEPENDENCY_PATTERN, '@babel/core', 'babel-preset-expo'],
    },
    'apps/mobile': {
      entry: [
        'app/**/*.tsx',
        'config/with*.js',
        'test/corpus/{jest.config.js,*.corpus.ts}',
        'test/setup/*.js',
        '**/*.test.{ts,tsx}',
      ],
      // A native module that expo-font needs.
      ignoreDependencies: ['expo-asset'],
    },
    dev: {
      entry: ['imageModel/main.ts', '**/*.test.ts'],
    },
  },
};
