import { MAX_TITLE_LENGTH, useDrawingLibrary, type Drawing } from '@/entities/drawing';
import type { IconName } from '@/shared/config';
import { runWithBusyOverlay, showDialog, showPrompt, showToast } from '@/shared/model';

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

  function promptForTitle({ id, title }: Drawing): void {
    showPrompt({
      title: 'Rename drawing',
      label: 'Title',
      initialValue: title,
      maxLength: MAX_TITLE_LENGTH,
      submitLabel: 'Rename',
      onSubmit: newTitle =>
        reportFailure(
          library.renameDrawing(id, newTitle),
          "Couldn't save the title. Free up some storage and try again.",
        ),
    });
  }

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
      { label: 'Rename', icon: 'pen-square', onPress: () => promptForTitle(drawing) },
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
