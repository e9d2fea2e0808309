import { colors } from '@/shared/config';

/** `outline` has at least 3:1 contrast on paper, and dark text at least 4.5:1 on `label`. */
export type LoopColor = { outline: string; label: string };

export const OPEN_LOOP_COLOR: LoopColor = { outline: '#C48A00', label: colors.credit };

/** One per loop, up to `MAX_LOOP_COUNT`. */
export const CLOSED_LOOP_COLORS: LoopColor[] = [
  { outline: '#775CF0', label: colors.secondary },
  { outline: '#F0437A', label: colors.primary },
  { outline: '#17A56D', label: colors.success },
  { outline: '#2F7FE8', label: '#8FB8FF' },
  { outline: '#E56A1E', label: '#FFAB70' },
  { outline: '#0F9BA8', label: '#6FDCE6' },
  { outline: '#B843D6', label: '#E29BF5' },
  { outline: '#64991A', label: '#BCE888' },
];
