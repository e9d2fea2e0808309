import { recordLayers, type Layers } from '@/engine/layers';
import { withDisposablesAsync } from '@/engine/raster';
import type { FileStore, Services } from '@/shared/services';

const EXPORT_DIRECTORY = 'exports';
const DEFAULT_FILE_STEM = 'Drawing';
/** Characters that a file system or a file URI gives a meaning to. */
const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%^`.[\]{}]+/g;

export type ExportRequest = { layers: Layers; title: string; hasPaper: boolean };

export function createExportFileName(title: string): string {
  return `${title.replace(RESERVED_CHARACTERS, ' ').trim() || DEFAULT_FILE_STEM}.png`;
}

export function deleteExportFile(fileStore: FileStore): void {
  fileStore.deletePath(EXPORT_DIRECTORY);
}

/**
 * Writes the visible layers as a full-size PNG and returns its URI. The file replaces the previous export and stays
 * until the next, because an Android share target reads it after the share sheet has closed.
 */
export async function writeExportFile(
  { backgroundWork, fileStore }: Pick<Services, 'backgroundWork' | 'fileStore'>,
  { layers, title, hasPaper }: ExportRequest,
): Promise<string> {
  const png = await withDisposablesAsync(async track => {
    const picture = track(recordLayers(layers, { hasPaper }));
    return backgroundWork.encodePng(track(await backgroundWork.renderPicture(picture, layers.size)));
  });
  const path = `${EXPORT_DIRECTORY}/${createExportFileName(title)}`;
  deleteExportFile(fileStore);
  fileStore.writeFile(path, png);
  return fileStore.getUri(path);
}
