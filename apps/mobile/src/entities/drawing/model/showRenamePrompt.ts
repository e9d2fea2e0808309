import { showPrompt, showToast } from '@/shared/model';

import { MAX_TITLE_LENGTH } from '../config/limits';
import type { DrawingLibrary } from './DrawingLibrary';
import type { Drawing } from './records';

export function showRenamePrompt(library: DrawingLibrary, { id, title }: Drawing): void {
  showPrompt({
    title: 'Rename drawing',
    label: 'Title',
    initialValue: title,
    maxLength: MAX_TITLE_LENGTH,
    submitLabel: 'Rename',
    onSubmit: newTitle =>
      library
        .renameDrawing(id, newTitle)
        .catch(() => showToast("Couldn't save the title. Free up some storage and try again.", { tone: 'error' })),
  });
}
