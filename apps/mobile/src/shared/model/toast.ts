import { create } from 'zustand';

export type Toast = {
  message: string;
  tone: 'info' | 'success' | 'warning' | 'error';
  action?: { label: string; onPress(): void };
};

export const useActiveToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` briefly, replacing the current toast. */
export function showToast(message: string, { tone = 'info', action }: Partial<Omit<Toast, 'message'>> = {}): void {
  useActiveToast.setState({ toast: { message, tone, action } });
}

export function dismissToast(): void {
  useActiveToast.setState({ toast: null });
}
