import { create } from 'zustand';

import type { IconName } from '@/shared/config';

type DialogAction = {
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

export type MessageDialog = DialogBase & { kind: 'message'; buttons: DialogAction[] };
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

export const useActiveDialog = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

export function closeDialog(): void {
  useActiveDialog.setState({ dialog: null });
}

/** Each button closes the dialog before its `onPress` runs. */
export function showDialog(options: Omit<MessageDialog, 'kind'>): void {
  useActiveDialog.setState({ dialog: { kind: 'message', ...options } });
}

export function showActionMenu(options: Omit<MenuDialog, 'kind'>): void {
  useActiveDialog.setState({ dialog: { kind: 'menu', ...options } });
}

export function showPrompt(options: Omit<PromptDialog, 'kind'>): void {
  useActiveDialog.setState({ dialog: { kind: 'prompt', ...options } });
}
