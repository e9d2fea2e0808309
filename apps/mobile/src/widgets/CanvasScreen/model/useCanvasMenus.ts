import { showRenamePrompt, useDrawingLibrary } from '@/entities/drawing';
import { selectTool } from '@/features/canvas';
import { showActionMenu, updatePreferences, usePreferences } from '@/shared/model';

import { useCanvasScreen } from './screenContext';

type CanvasMenus = { showMoreTools(): void; showDrawingOptions(): void };

export function useCanvasMenus(): CanvasMenus {
  const { session, editor, setMode, setOpenSheet } = useCanvasScreen();
  const library = useDrawingLibrary();
  const layersItem = { label: 'Layers', icon: 'files', onPress: () => setOpenSheet('layers') } as const;

  function showMoreTools(): void {
    const hasBackground = session.store.getState().layers.images.background !== null;
    showActionMenu({
      title: 'More tools',
      items: [
        {
          label: 'Paste',
          icon: 'clipboard',
          description: 'A part you circled and copied',
          onPress: () => setMode('paste'),
        },
        {
          label: 'Erase background',
          icon: 'eraser',
          description: hasBackground ? 'Remove the picture under your lines' : 'This drawing has no background',
          disabled: !hasBackground,
          onPress: () => selectTool('eraseBackground'),
        },
        {
          label: 'Extract lines',
          icon: 'image',
          description: 'Turn a picture into line art',
          onPress: () => setMode('extract'),
        },
        {
          label: 'Eyedropper',
          icon: 'pipette',
          description: 'Pick a color from the page',
          onPress: () => selectTool('eyedropper'),
        },
        { ...layersItem, description: 'Hide a layer or fade the background' },
      ],
    });
  }

  function showDrawingOptions(): void {
    const { drawing } = session.store.getState();
    const { isPenOnly } = usePreferences.getState();
    showActionMenu({
      title: drawing.title,
      items: [
        { label: 'Rename', icon: 'pen-square', onPress: () => showRenamePrompt(library, drawing) },
        layersItem,
        { label: 'Fit to screen', icon: 'aspect-ratio', onPress: () => editor.viewport.fitPage() },
        {
          label: 'Pen-only drawing',
          icon: 'hand',
          description: 'Fingers move the page but never draw',
          isSelected: isPenOnly,
          onPress: () => updatePreferences({ isPenOnly: !isPenOnly }),
        },
      ],
    });
  }

  return { showMoreTools, showDrawingOptions };
}
