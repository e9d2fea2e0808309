import type { ToolId } from '@/engine/tools';

export const BRUSH_TOOLS: readonly ToolId[] = ['draw', 'erase', 'stayInLines', 'eraseBackground'];
