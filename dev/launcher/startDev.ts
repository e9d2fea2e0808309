import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const LOOPBACK_HOST = '127.0.0.1';
const API_PORT = 8787;
const IMAGE_MODEL_PORT = 8788;
const EXPO_PORT = 8081;

// `--host` is this computer's address on the local network, for a phone to connect to.
const { host } = parseArgs({ options: { host: { type: 'string', default: LOOPBACK_HOST } } }).values;
const listenAddress = process.env.LISTEN_ADDRESS ?? `${host}:${API_PORT}`;
const apiUrl = `http://${listenAddress}`;
const standInUrl = process.env.IMAGE_MODEL_URL === undefined ? `http://${host}:${IMAGE_MODEL_PORT}` : '';
const imageModelUrl = process.env.IMAGE_MODEL_URL ?? `${standInUrl}/v1`;

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'server',
    command: 'cargo run --manifest-path apps/server/Cargo.toml --example dev_server',
    env: { LISTEN_ADDRESS: listenAddress, IMAGE_MODEL_URL: imageModelUrl },
  },
  {
    name: 'app',
    command: `npm run --silent start --workspace dev -- --port ${EXPO_PORT} --${host === LOOPBACK_HOST ? 'localhost' : 'lan'}`,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_IMAGE_MODEL_URL: standInUrl,
      // Without a phone there is no use for Bonjour or the native DevTools download.
      EXPO_UNSTABLE_HEADLESS: host === LOOPBACK_HOST ? '1' : '0',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  },
];
if (standInUrl !== '') {
  commands.push({
    name: 'model',
    command: 'tsx dev/imageModel/main.ts',
    env: { IMAGE_MODEL_HOST: host, IMAGE_MODEL_PORT },
  });
}

console.log(`
  Browser preview and dev client  http://${host === LOOPBACK_HOST ? 'localhost' : host}:${EXPO_PORT}
  Server                          ${apiUrl} (the first build takes a few minutes)
  Image model                     ${imageModelUrl}

  Ctrl-C stops all of them.
`);

concurrently(commands, { killOthersOn: ['success', 'failure'], prefixColors: 'auto' }).result.catch(() => {
  process.exitCode = 1;
});
