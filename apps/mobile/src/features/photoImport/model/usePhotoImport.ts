import { getImageSize } from '@/engine/raster';
import { useDrawingLibrary } from '@/entities/drawing';
import { runWithBusyOverlay } from '@/shared/model';

import { showImportError, usePhotoPicker } from './usePhotoPicker';

/** Returns a function that lets the user pick a photo and creates a drawing with it as the background. */
export function usePhotoImport(onImported: (drawingId: string) => void): () => Promise<void> {
  const library = useDrawingLibrary();
  const pickImage = usePhotoPicker();

  return async function importPhoto() {
    const image = await pickImage();
    if (image === null) {
      return;
    }
    const drawing = await runWithBusyOverlay('Saving drawing', () =>
      library.createDrawing({
        size: getImageSize(image),
        title: 'Photo',
        source: 'import',
        changes: { images: { background: image }, backgroundKind: 'photo' },
      }),
    ).catch(() => null);

    if (drawing === null) {
      image.dispose();
      showImportError("There isn't enough storage to save it. Free up some space and try again.");
    } else {
      onImported(drawing.id);
    }
  };
}
