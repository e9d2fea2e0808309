import { z } from 'zod';

import { strokeSchema } from '@/engine/brushes';
import { hexColorSchema } from '@/engine/color';
import { MAX_GAP_TOLERANCE } from '@/engine/fill';
import type { Rect } from '@/engine/geometry';
import { LAYER_KINDS, RASTER_LAYER_KINDS, type Layers } from '@/engine/layers';
import { textItemSchema } from '@/engine/text';

const regionFields = {
  point: z.object({ x: z.number(), y: z.number() }),
  gapTolerance: z.int().min(0).max(MAX_GAP_TOLERANCE),
};

export const editSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('stroke'), stroke: strokeSchema }),
  z.object({ type: z.literal('erase'), stroke: strokeSchema }),
  z.object({ type: z.literal('eraseBackground'), stroke: strokeSchema }),
  z.object({ type: z.literal('stayInLines'), stroke: strokeSchema, ...regionFields }),
  z.object({ type: z.literal('fill'), color: hexColorSchema, ...regionFields }),
  z.object({ type: z.literal('clearBackground') }),
  z.object({ type: z.literal('setText'), item: textItemSchema }),
  z.object({ type: z.literal('deleteText'), id: z.string() }),
  z.object({ type: z.literal('setLayerVisibility'), kind: z.enum(LAYER_KINDS), visible: z.boolean() }),
  z.object({ type: z.literal('setBackgroundOpacity'), opacity: z.number().min(0).max(1) }),
  z.object({
    type: z.literal('paste'),
    bounds: z.object({ x: z.int(), y: z.int(), width: z.int().positive(), height: z.int().positive() }),
    imagePaths: z.partialRecord(z.enum(RASTER_LAYER_KINDS), z.string()),
  }),
]);

/** One undo step. It is plain data, and applying it to the same layers always gives the same pixels. */
export type Edit = z.infer<typeof editSchema>;
export type EditOfType<Type extends Edit['type']> = Extract<Edit, { type: Type }>;
export type StrokeEdit = Extract<Edit, { stroke: unknown }>;
/** An edit that paints no pixels. */
export type PropertyEdit = Exclude<Edit, StrokeEdit | EditOfType<'fill' | 'paste'>>;

/** The page after an edit, which is the same value as before when the edit has no effect. */
export type EditResult = {
  layers: Layers;
  /** Contains every changed pixel. Null when no layer image changed. */
  changedBounds: Rect | null;
};
