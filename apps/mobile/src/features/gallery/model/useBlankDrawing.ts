import { useRef } from 'react';

import { useDrawingLibrary } from '@/entities/drawing';
import { getPageSize, type PageShape } from '@/shared/lib';
import { showActionMenu, showToast } from '@/shared/model';

const PAGE_SHAPE_OPTIONS = [
  { shape: 'portrait', label: 'Portrait', icon: 'page-portrait' },
  { shape: 'square', label: 'Square', icon: 'page-square' },
  { shape: 'landscape', label: 'Landscape', icon: 'page-landscape' },
] as const;

type BlankDrawingActions = {
  createBlankDrawing(shape: PageShape): Promise<void>;
  showPageShapeMenu(): void;
};

export function useBlankDrawing(onCreated: (drawingId: string) => void): BlankDrawingActions {
  const library = useDrawingLibrary();
  const isCreatingRef = useRef(false);

  async function createBlankDrawing(shape: PageShape): Promise<void> {
    if (isCreatingRef.current) {
      return;
    }
    isCreatingRef.current = true;
    try {
      const drawing = await library.createDrawing({ size: getPageSize(shape) });
      onCreated(drawing.id);
    } catch {
      showToast("Couldn't save a new drawing. Free up some storage and try again.", { tone: 'error' });
    } finally {
      isCreatingRef.current = false;
    }
  }

  function showPageShapeMenu(): void {
    showActionMenu({
      title: 'Page shape',
      items: PAGE_SHAPE_OPTIONS.map(({ shape, label, icon }) => {
        const { width, height } = getPageSize(shape);
        return { label, icon, description: `${width} × ${height}`, onPress: () => void createBlankDrawing(shape) };
      }),
    });
  }

  return { createBlankDrawing, showPageShapeMenu };
}
