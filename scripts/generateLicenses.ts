/**
 * Writes the notices that Settings shows, for the app's dependencies and every other package in its bundles.
 * The argument is the output directory of `expo export --source-maps`.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import appManifest from '../apps/mobile/package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'apps/mobile/src/features/settings/config/licenses.json');
const LICENSE_FILE_NAME = /^licen[cs]e/i;
const INNERMOST_PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

type LicenseNotice = { name: string; license: string; text: string };

function listBundledPackageDirectories(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith('.map'))
    .flatMap((filePath): string[] => JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8')).sources)
    .flatMap(sourcePath => sourcePath.match(INNERMOST_PACKAGE_DIRECTORY)?.[0] ?? []);
}

/** Joins the lines of each paragraph, so that the text wraps at the screen's width. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');
}

function readNotice(packageDirectory: string): LicenseNotice {
  const { name, license } = JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
  const texts = readdirSync(packageDirectory)
    .filter(fileName => LICENSE_FILE_NAME.test(fileName))
    .map(fileName => unwrapLines(readFileSync(path.join(packageDirectory, fileName), 'utf8')));
  return { name, license, text: texts.join('\n\n') || `Used under the ${license} license.` };
}

const exportDirectory = process.argv[2];
if (exportDirectory === undefined || !existsSync(exportDirectory)) {
  throw new Error(`The argument must be an export directory, got ${exportDirectory}`);
}

const dependencyDirectories = Object.keys(appManifest.dependencies)
  .filter(name => !name.startsWith('@scribloop/'))
  .map(name => `node_modules/${name}`);
const notices = [...new Set([...dependencyDirectories, ...listBundledPackageDirectories(exportDirectory)])]
  .map(directory => readNotice(path.join(ROOT_DIRECTORY, directory)))
  .sort((first, second) => first.name.localeCompare(second.name))
  .filter(({ name }, index, sortedNotices) => name !== sortedNotices[index - 1]?.name);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
