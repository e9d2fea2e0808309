import type { ReactElement } from 'react';

import { MAX_TEXT_LENGTH } from '@/engine/text';
import { Button, Sheet, TextField } from '@/shared/ui';

import type { TextEditor } from '../../model/useTextEditor';

type Props = { editor: TextEditor; onHeightChange(coveredHeight: number): void };

/** Every way of closing the sheet keeps the typed text. */
export function TextEntrySheet({ editor, onHeightChange }: Props): ReactElement {
  return (
    <Sheet
      isOpen={editor.isTyping}
      title="Your text"
      backdrop="clear"
      headerAccessory={<Button label="Done" variant="success" size="small" onPress={editor.finishTyping} />}
      onClose={editor.finishTyping}
      onHeightChange={onHeightChange}
    >
      <TextField
        label="Your text"
        placeholder="What should it say?"
        hint="You can move it afterwards"
        value={editor.typedText}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        autoFocus
        onChangeText={editor.changeTypedText}
      />
    </Sheet>
  );
}
