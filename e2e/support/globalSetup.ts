import { execSync } from 'node:child_process';
import path from 'node:path';

const CARGO_MANIFEST_OPTION = '--manifest-path apps/server/Cargo.toml';

function buildDevServer() {
  execSync(`cargo build ${CARGO_MANIFEST_OPTION} --example dev_server`, { stdio: 'inherit' });
  const metadata = JSON.parse(execSync(`cargo metadata ${CARGO_MANIFEST_OPTION} --no-deps --format-version 1`));
  return path.join(metadata.target_directory, 'debug/examples/dev_server');
}

/** Builds the server and the browser preview. `E2E_SERVER_PATH` and `E2E_PREVIEW_URL` name existing ones instead. */
export default function buildServers() {
  process.env.E2E_SERVER_PATH ??= buildDevServer();
  if (process.env.E2E_PREVIEW_URL === undefined) {
    execSync('npm run export:preview --workspace dev', {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    });
  }
}
