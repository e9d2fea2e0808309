import { create } from 'zustand';

import type { IconName } from '@/shared/config';

type DialogButton = {
  label: string;
  variant?: 'primary' | 'secondary' | 'success' | 'danger';
  onPress?(): void;
};

type MenuItem = {
  label: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
};

type DialogBase = {
  title: string;
  message?: string;
  /** Called when the dialog closes without a choice: by the scrim, the back button or another dialog. */
  onDismiss?(): void;
};

export type MessageDialog = DialogBase & { kind: 'message'; buttons: DialogButton[] };
export type MenuDialog = DialogBase & { kind: 'menu'; items: MenuItem[] };
export type PromptDialog = DialogBase & {
  kind: 'prompt';
  label: string;
  initialValue: string;
  maxLength: number;
  submitLabel: string;
  /** Receives the trimmed text, which is never empty. */
  onSubmit(text: string): void;
};

type Dialog = MessageDialog | MenuDialog | PromptDialog;

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

export function dismissDialog(): void {
  const { dialog } = useDialogStore.getState();
  closeDialog();
  dialog?.onDismiss?.();
}

function openDialog(dialog: Dialog): void {
  dismissDialog();
  useDialogStore.setState({ dialog });
}

/** Each button closes the dialog before its `onPress` runs. */
export function showDialog(options: Omit<MessageDialog, 'kind'>): void {
  openDialog({ kind: 'message', ...options });
}

export function showActionMenu(options: Omit<MenuDialog, 'kind'>): void {
  openDialog({ kind: 'menu', ...options });
}

export function showPrompt(options: Omit<PromptDialog, 'kind'>): void {
  openDialog({ kind: 'prompt', ...options });
}
