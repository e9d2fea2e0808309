export { runWithBusyOverlay, useBusyStore } from './busy';
export { closeDialog, showActionMenu, showDialog, showPrompt, useDialogStore } from './dialog';
export type { MenuDialog, MessageDialog, PromptDialog } from './dialog';
export { markHintSeen, updatePreferences, useHasSeenHint, usePreferences } from './preferences';
export { dismissToast, showToast, useToastStore } from './toast';
