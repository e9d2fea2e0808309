// Exports the iOS and Android bundles to apps/mobile/dist and checks that they hold only product code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_MODULE_PATTERNS = [
  /^\/dev\//,
  /^\/apps\/mobile\/(test\/|.*\/testing\/)/,
  /^\/node_modules\/(@scribloop\/dev|canvaskit-wasm|react-dom|react-native-web)\//,
];

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

runExpo(['export', '--source-maps', ...PLATFORMS.flatMap(platform => ['--platform', platform])], APP_DIRECTORY);

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
for (const platform of PLATFORMS) {
  const modulePaths: string[] = JSON.parse(readOutputFile(`${fileMetadata[platform].bundle}.map`)).sources;
  assert(modulePaths.includes('/apps/mobile/index.ts'), `the ${platform} source map has an unexpected path format`);
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
  assert.deepEqual(forbiddenPaths, [], `the ${platform} bundle holds dev code: ${forbiddenPaths.join(', ')}`);
  console.log(`${platform} bundle: ${modulePaths.length} modules, none from dev/`);
}
