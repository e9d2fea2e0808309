import { type Drawing, showRenamePrompt, useDrawingLibrary } from '@/entities/drawing';
import type { IconName } from '@/shared/config';
import { runWithBusyOverlay, showDialog, showToast } from '@/shared/model';

type DrawingAction = { label: string; icon: IconName; isDestructive?: boolean; onPress(): void };

type DrawingActions = {
  listActions(drawing: Drawing): DrawingAction[];
  confirmDeletion(drawingId: string, question: string): void;
};

function reportFailure(operation: Promise<unknown>, message: string): void {
  operation.catch(() => showToast(message, { tone: 'error' }));
}

export function useDrawingActions(): DrawingActions {
  const library = useDrawingLibrary();

  function duplicateDrawing({ id }: Drawing): void {
    reportFailure(
      runWithBusyOverlay('Making a copy', () => library.duplicateDrawing(id)),
      "Couldn't save the copy. Free up some storage and try again.",
    );
  }

  function confirmDeletion(drawingId: string, question: string): void {
    showDialog({
      title: question,
      message: "The drawing and all its rounds will be gone. You can't undo this.",
      buttons: [
        { label: 'Cancel' },
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () => reportFailure(library.deleteDrawing(drawingId), "Couldn't delete the drawing. Try again."),
        },
      ],
    });
  }

  function listActions(drawing: Drawing): DrawingAction[] {
    return [
      { label: 'Rename', icon: 'pen-square', onPress: () => showRenamePrompt(library, drawing) },
      { label: 'Duplicate', icon: 'copy', onPress: () => duplicateDrawing(drawing) },
      {
        label: 'Delete',
        icon: 'trash',
        isDestructive: true,
        onPress: () => confirmDeletion(drawing.id, `Delete “${drawing.title}”?`),
      },
    ];
  }

  return { listActions, confirmDeletion };
}
