import { useLayoutEffect } from 'react';

import { recordPicture, type DrawCallback } from '@/engine/raster';

import { useCanvasScreen } from './screenContext';

/**
 * Draws the memoized `preview` on the paper instead of the layers. It is recorded once, in a layout effect, so its
 * images can be disposed at any time after that.
 */
export function usePagePreview(preview: DrawCallback | null): void {
  const { session, editor, store } = useCanvasScreen();
  useLayoutEffect(() => {
    if (preview === null) return undefined;
    const picture = recordPicture(session.store.getState().layers.size, preview);
    const hidePreview = editor.showPreview(canvas => canvas.drawPicture(picture));
    store.setState(({ previewCount }) => ({ previewCount: previewCount + 1 }));
    return () => {
      store.setState(({ previewCount }) => ({ previewCount: previewCount - 1 }));
      hidePreview();
      picture.dispose();
    };
  }, [editor, preview, session, store]);
}
