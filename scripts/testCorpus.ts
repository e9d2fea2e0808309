import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [directoryArgument] = process.argv.slice(2);
const corpusDirectory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument ?? '');

if (directoryArgument === undefined || !existsSync(path.join(corpusDirectory, 'SOURCES.md'))) {
  console.error(`Usage: npm run test:corpus -- DIRECTORY\nDIRECTORY must contain SOURCES.md, got ${corpusDirectory}`);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), '--config', 'apps/mobile/test/corpus/jest.config.js', '--verbose'],
  { env: { ...process.env, CORPUS_DIRECTORY: corpusDirectory }, stdio: 'inherit' },
);
process.exit(status ?? 1);
