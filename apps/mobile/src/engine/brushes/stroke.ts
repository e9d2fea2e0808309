import { z } from 'zod';

import { hexColorSchema } from '@/engine/color';

import { BRUSH_IDS } from './brushTable';

/** Far outside any page. It bounds the work that one record of a damaged file can cause. */
const MAX_COORDINATE = 100_000;
const MAX_STROKE_SIZE = 1024;

const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
const fractionSchema = z.number().min(0).max(1);

export const strokeSchema = z.object({
  brush: z.enum(BRUSH_IDS),
  color: hexColorSchema,
  size: z.number().positive().max(MAX_STROKE_SIZE),
  opacity: fractionSchema,
  seed: z.int(),
  points: z.array(z.tuple([coordinateSchema, coordinateSchema, fractionSchema])).min(1),
});

/** Everything that determines a stroke's pixels. `points` are already smoothed and have their final pressure. */
export type Stroke = z.infer<typeof strokeSchema>;
export type SeededStrokeStyle = Omit<Stroke, 'points'>;
export type StrokeStyle = Omit<SeededStrokeStyle, 'seed'>;
