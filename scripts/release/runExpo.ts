import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

const EXAMPLE_API_URL = 'https://api.scribloop.example';

/** Runs the Expo CLI as a release build does. Throws an error that holds its standard error output. */
export function runExpo(commandArguments: string[], projectDirectory: string, apiUrl: string = EXAMPLE_API_URL): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}
