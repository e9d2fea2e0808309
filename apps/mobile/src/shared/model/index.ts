export { runWithBusyOverlay, useBusyStore } from './busy';
export { closeDialog, showActionMenu, showDialog, showPrompt, useActiveDialog } from './dialog';
export type { MenuDialog, MessageDialog, PromptDialog } from './dialog';
export { markHintSeen, updatePreferences, useHasSeenHint, usePreferences } from './preferences';
export { dismissToast, showToast, useActiveToast } from './toast';
