import { MAX_TITLE_LENGTH } from '../config/limits';
import type { ManifestFile } from './ManifestFile';

const DEFAULT_TITLE = 'Untitled';
const COPY_SUFFIX = ' copy';

/** Never ends on the first half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Returns one line of at most `MAX_TITLE_LENGTH` characters that is never blank. */
export function normalizeTitle(title: string): string {
  return truncateText(title.replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH) || DEFAULT_TITLE;
}

export function createCopyTitle(title: string): string {
  return truncateText(title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}

export function commitTitle(manifestFile: ManifestFile, title: string): void {
  const { drawing, rounds } = manifestFile.manifest;
  manifestFile.commit({ drawing: { ...drawing, title: normalizeTitle(title) }, rounds });
}
