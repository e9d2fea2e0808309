const { projects, testTimeout } = require('../../../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'corpus',
  rootDir: '../../../..',
  testMatch: ['<rootDir>/apps/mobile/test/corpus/*.corpus.ts'],
  testTimeout,
};
