import { useEffect } from 'react';

import { useDrawingLibrary } from '@/entities/drawing';
import { useServices } from '@/shared/services';

import { deleteExportFile } from '../lib/exportFile';

/** Deletes the last export whenever a drawing is deleted, because it may be a picture of that drawing. */
export function useExportCleanup(): void {
  const library = useDrawingLibrary();
  const { fileStore } = useServices();

  useEffect(() => library.subscribeToDeletions(() => deleteExportFile(fileStore)), [library, fileStore]);
}
