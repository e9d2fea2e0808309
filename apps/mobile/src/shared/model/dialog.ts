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

type DialogBase = { title: string; message?: string };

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

/** Each button closes the dialog before its `onPress` runs. */
export function showDialog(options: Omit<MessageDialog, 'kind'>): void {
  useDialogStore.setState({ dialog: { kind: 'message', ...options } });
}

export function showActionMenu(options: Omit<MenuDialog, 'kind'>): void {
  useDialogStore.setState({ dialog: { kind: 'menu', ...options } });
}

export function showPrompt(options: Omit<PromptDialog, 'kind'>): void {
  useDialogStore.setState({ dialog: { kind: 'prompt', ...options } });
}
