import type { EditMode } from '@scribloop/api';
import { View } from 'dripsy';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SendButton } from '@/entities/aiRequest';
import { BalanceChip } from '@/entities/credits';
import { triggerHaptic, useLayoutClass } from '@/shared/lib';
import { SegmentedControl, Sheet, Switch, Text, TextField } from '@/shared/ui';

import { EDIT_MODE_OPTIONS, MAX_PROMPT_LENGTH, PROMPT_TEXTS } from '../../config/editModes';
import type { RegionEditOptions } from '../../model/useSendRegionEdit';

/** With less height above the keyboard, the sheet omits parts so that the circled area stays visible. */
const FULL_SHEET_MIN_HEIGHT = 700;

type Props = {
  isOpen: boolean;
  initialOptions?: RegionEditOptions;
  /** Why the previous request failed. */
  errorMessage: string | null;
  onSend(options: RegionEditOptions): void;
  onClose(): void;
  onHeightChange(coveredHeight: number): void;
};

/** Keeps its values while it is closed, so they survive a failed request and a visit to Credits. */
export function RegionEditSheet({ initialOptions, errorMessage, onSend, ...sheetProps }: Props): ReactElement {
  const window = useWindowDimensions();
  const isLandscape = useLayoutClass() === 'landscape';
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const [mode, setMode] = useState(initialOptions?.mode ?? 'fix');
  const [promptText, setPromptText] = useState(initialOptions?.prompt ?? '');
  const [versions, setVersions] = useState(initialOptions?.versions ?? 1);
  const [isValidated, setIsValidated] = useState(false);
  const { placeholder, hint, missingPromptError } = PROMPT_TEXTS[mode];
  const prompt = promptText.trim() || null;
  const promptError = prompt === null ? missingPromptError : null;
  const hasFullHeight = window.height - keyboardHeight >= FULL_SHEET_MIN_HEIGHT;
  const areOptionsShown = hasFullHeight || keyboardHeight === 0;

  function changeMode(nextMode: EditMode): void {
    setMode(nextMode);
    setIsValidated(false);
  }

  function validatePrompt(): boolean {
    setIsValidated(true);
    if (promptError !== null) triggerHaptic('warning');
    return promptError === null;
  }

  return (
    <Sheet {...sheetProps} title="Change this part" backdrop="none" headerAccessory={<BalanceChip />}>
      {areOptionsShown && (
        <SegmentedControl label="Kind of change" options={EDIT_MODE_OPTIONS} value={mode} onChange={changeMode} />
      )}
      <View sx={{ flexDirection: isLandscape ? 'row' : 'column', gap: 'md' }}>
        <TextField
          label="Describe the change"
          value={promptText}
          placeholder={`e.g. ${placeholder}`}
          hint={hint}
          error={isValidated ? promptError : null}
          maxLength={MAX_PROMPT_LENGTH}
          autoCapitalize="none"
          returnKeyType="done"
          onChangeText={setPromptText}
          sx={isLandscape ? { flex: 1 } : undefined}
        />
        {areOptionsShown && (
          <Switch
            label="3 versions"
            description={isLandscape ? undefined : 'Pick the one you like best'}
            value={versions === 3}
            onChange={isOn => setVersions(isOn ? 3 : 1)}
            sx={isLandscape ? { flexDirection: 'column-reverse', alignSelf: 'flex-start', gap: 15, pt: 9 } : undefined}
          />
        )}
      </View>
      <SendButton
        label="Send"
        cost={versions}
        errorMessage={errorMessage}
        onValidate={validatePrompt}
        onSend={() => onSend({ mode, prompt, versions })}
      />
      {hasFullHeight && (
        <Text variant="caption" sx={{ textAlign: 'center' }}>
          Only the circled part changes.
        </Text>
      )}
    </Sheet>
  );
}
