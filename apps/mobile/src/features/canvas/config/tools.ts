import type { BrushId } from '@/engine/brushes';
import type { ToolId } from '@/engine/tools';

export const BRUSH_TOOLS: readonly ToolId[] = ['draw', 'erase', 'stayInLines', 'eraseBackground'];

/** The brushes of a group are variants that share one position in the tray. */
export const BRUSH_GROUPS: readonly (readonly [BrushId, ...BrushId[]])[] = [
  ['pencil'],
  ['pen', 'fountainPen', 'monoline'],
  ['marker'],
  ['crayon'],
  ['watercolor'],
  ['ink'],
  ['spray'],
  ['eraser'],
];
