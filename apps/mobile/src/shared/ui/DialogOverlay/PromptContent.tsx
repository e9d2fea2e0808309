import { View } from 'dripsy';
import { useState, type ReactElement } from 'react';

import { closeDialog, type PromptDialog } from '@/shared/model';

import { Button } from '../Button';
import { TextField } from '../TextField';

export function PromptContent({ label, initialValue, maxLength, submitLabel, onSubmit }: PromptDialog): ReactElement {
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();

  function handleSubmit(): void {
    if (trimmedText !== '') {
      closeDialog();
      onSubmit(trimmedText);
    }
  }

  return (
    <View sx={{ gap: 'md', mt: 'xs' }}>
      <TextField
        label={label}
        hint={label}
        value={text}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <View sx={{ flexDirection: 'row', gap: 'sm' }}>
        <Button label="Cancel" variant="secondary" onPress={closeDialog} sx={{ flex: 1 }} />
        <Button label={submitLabel} disabled={trimmedText === ''} onPress={handleSubmit} sx={{ flex: 1 }} />
      </View>
    </View>
  );
}
