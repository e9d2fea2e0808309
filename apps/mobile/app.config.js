const { createExpoConfig } = require('./config/createExpoConfig');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be the https:// address of the Scribloop server, got ${apiUrl}`);
}

module.exports = createExpoConfig('.');
