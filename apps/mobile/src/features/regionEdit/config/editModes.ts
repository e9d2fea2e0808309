import type { EditMode } from '@scribloop/api';

import type { IconName } from '@/shared/config';

export const MAX_PROMPT_LENGTH = 200;

export const EDIT_MODE_OPTIONS: { value: EditMode; label: string; icon: IconName }[] = [
  { value: 'fix', label: 'Fix', icon: 'wand' },
  { value: 'add', label: 'Add', icon: 'plus' },
  { value: 'replace', label: 'Replace', icon: 'reload' },
];

/** `missingPromptError` is null where the prompt is optional. */
export const PROMPT_TEXTS: Record<EditMode, { placeholder: string; hint: string; missingPromptError: string | null }> =
  {
    fix: { placeholder: 'make the legs even', hint: 'What went wrong? (optional)', missingPromptError: null },
    add: { placeholder: 'a red balloon', hint: 'What should be added here?', missingPromptError: 'Say what to add' },
    replace: { placeholder: 'a puppy', hint: 'What should go here instead?', missingPromptError: 'Say what goes here' },
  };
