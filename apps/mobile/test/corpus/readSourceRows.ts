import { readFileSync } from 'node:fs';
import path from 'node:path';

type SourceRow = { fileName: string; bytes: Uint8Array; expectation: string };

/** Reads the table under `## <sectionName>` in SOURCES.md, whose files are in the directory of that name. */
export function readSourceRows(sectionName: string): SourceRow[] {
  const corpusDirectory = process.env.CORPUS_DIRECTORY!;
  const sections = readFileSync(path.join(corpusDirectory, 'SOURCES.md'), 'utf8').split(/^## /m);
  const section = sections.find(text => text.split('\n', 1)[0]!.trim() === sectionName) ?? '';
  return [...section.matchAll(/^\|\s*`([^`]+)`.*\|([^|\n]*)\|\s*$/gm)].map(([, fileName, expectation]) => ({
    fileName: fileName!,
    bytes: new Uint8Array(readFileSync(path.join(corpusDirectory, sectionName, fileName!))),
    expectation: expectation!.trim(),
  }));
}
