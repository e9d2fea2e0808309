import type { ReactElement } from 'react';

import type { Size } from '@/engine/geometry';
import { getTextBox } from '@/engine/text';
import { changeBox, getMinBoxWidth, moveTail, type TextEditor } from '@/features/text';

import { DragHandle } from '../DragHandle';
import { TransformBox } from '../TransformBox';

type Props = { editor: TextEditor; pageSize: Size };

/** Moves the selected text, sets the width at which it wraps and points its bubble's tail. */
export function TextHandles({ editor, pageSize }: Props): ReactElement | null {
  if (editor.selection === null) return null;
  const { item, draft } = editor.selection;
  return (
    <>
      <TransformBox
        label="text"
        rect={getTextBox(draft)}
        resizeMode="width"
        minWidth={getMinBoxWidth(draft)}
        onChange={box => editor.previewItem(changeBox(item, box, pageSize))}
        onChangeEnd={box => editor.commitItem(changeBox(item, box, pageSize))}
        onPress={editor.startTyping}
      />
      {draft.bubble && (
        <DragHandle
          label="Move bubble tail"
          point={draft.tail}
          onChange={tip => editor.previewItem(moveTail(draft, tip, pageSize))}
          onChangeEnd={tip => editor.commitItem(moveTail(draft, tip, pageSize))}
        />
      )}
    </>
  );
}
