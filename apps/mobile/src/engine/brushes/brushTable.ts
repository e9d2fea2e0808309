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

/** Saved drawings refer to these keys, so a key is never renamed or removed. */
export const BRUSHES = { pencil, pen, fountainPen, monoline, marker, watercolor, crayon, spray, ink, eraser };

export type BrushId = keyof typeof BRUSHES;
