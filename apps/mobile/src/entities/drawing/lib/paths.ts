import type { BackgroundWork, FileStore } from '@/shared/services';

export const DRAWINGS_DIRECTORY = 'drawings';

/** Inside a drawing's directory. */
export const IMAGES_DIRECTORY = 'images';
export const JOURNALS_DIRECTORY = 'journals';

export type StorageServices = { fileStore: FileStore; backgroundWork: BackgroundWork };

/** The services, bound to the directory of one drawing. */
export type DrawingDirectory = StorageServices & {
  /** Converts a path stored in the drawing's records to a `fileStore` path. */
  resolvePath(relativePath: string): string;
};

export function getDrawingPath(drawingId: string): string {
  return `${DRAWINGS_DIRECTORY}/${drawingId}`;
}

export function getDrawingDirectory(
  { fileStore, backgroundWork }: StorageServices,
  drawingId: string,
): DrawingDirectory {
  return { fileStore, backgroundWork, resolvePath: relativePath => `${getDrawingPath(drawingId)}/${relativePath}` };
}

/** An id can come from a link, so it is checked before it becomes part of a path. */
export function isValidDrawingId(drawingId: string): boolean {
  return /^[\w-]+$/.test(drawingId);
}
