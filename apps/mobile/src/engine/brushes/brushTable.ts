import { crayon } from './definitions/crayon';
import { eraser } from './definitions/eraser';
import { fountainPen } from './definitions/fountainPen';
import { ink } from './definitions/ink';
import { marker } from './definitions/marker';
import { monoline } from './definitions/monoline';
import { pen } from './definitions/pen';
import { pencil } from './definitions/pencil';
import { spray } from './definitions/spray';
import { watercolor } from './definitions/watercolor';

/** In tray order. Saved drawings refer to these keys, so a key is never renamed or removed. */
export const BRUSHES = { pencil, pen, fountainPen, monoline, marker, crayon, watercolor, ink, spray, eraser };

export type BrushId = keyof typeof BRUSHES;
type BrushGroup = readonly [BrushId, ...BrushId[]];

export const BRUSH_IDS = Object.keys(BRUSHES) as BrushId[];

function groupBrushes(): BrushGroup[] {
  const groupsByName = new Map<string, BrushGroup>();
  for (const brush of BRUSH_IDS) {
    const groupName = BRUSHES[brush].groupName ?? brush;
    const group = groupsByName.get(groupName);
    groupsByName.set(groupName, group ? [...group, brush] : [brush]);
  }
  return [...groupsByName.values()];
}

/** The brushes at each position of the tray. */
export const BRUSH_GROUPS: readonly BrushGroup[] = groupBrushes();
