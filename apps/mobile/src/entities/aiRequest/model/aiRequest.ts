import { z } from 'zod';

import { pictureStyleSchema } from '@/entities/drawing';

import { FAILURE_MESSAGES, type FailureCode } from '../config/messages';

/** A point in page pixels, stored as `[x, y]`. */
const pointCodec = z.codec(z.tuple([z.number(), z.number()]), z.object({ x: z.number(), y: z.number() }), {
  decode: ([x, y]) => ({ x, y }),
  encode: ({ x, y }): [number, number] => [x, y],
});

const commonInputSchema = z.object({
  drawingId: z.string(),
  prompt: z.string().nullable(),
  style: pictureStyleSchema.nullable(),
  /** The number of results, which is also the cost in credits. */
  versions: z.literal([1, 3]),
});

const regionEditInputSchema = commonInputSchema.extend({
  mode: z.enum(['fix', 'add', 'replace']),
  lasso: z.array(pointCodec),
  /** With `journalPosition`, the state of the drawing that was uploaded. */
  roundId: z.string(),
  journalPosition: z.number(),
});

const newPictureInputSchema = commonInputSchema.extend({
  mode: z.enum(['describe', 'layout']),
  regions: z.array(z.object({ name: z.string(), polygon: z.array(pointCodec) })).nullable(),
  /** The size of the drawing that Keep creates. */
  pageSize: z.object({ width: z.number(), height: z.number() }),
});

const lifecycleSchema = z.object({
  id: z.string(),
  /** A `draft` is still being prepared, so the server cannot have received it. */
  status: z.enum(['draft', 'sending', 'done', 'failed', 'kept', 'discarded']),
  maskPath: z.string().nullable(),
  resultPaths: z.array(z.string()),
  error: z.enum(Object.keys(FAILURE_MESSAGES) as FailureCode[]).nullable(),
  /** True while the server may hold credits for a request that has no result. */
  isRefundPending: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const aiRequestSchema = z.discriminatedUnion('mode', [
  regionEditInputSchema.extend(lifecycleSchema.shape),
  newPictureInputSchema.extend(lifecycleSchema.shape),
]);

export type RegionEditInput = z.infer<typeof regionEditInputSchema>;
export type NewPictureInput = z.infer<typeof newPictureInputSchema>;
export type RequestLifecycle = z.infer<typeof lifecycleSchema>;
export type RegionEditRequest = RegionEditInput & RequestLifecycle;
export type NewPictureRequest = NewPictureInput & RequestLifecycle;
export type AiRequest = RegionEditRequest | NewPictureRequest;

export function isNewPictureRequest(request: AiRequest): request is NewPictureRequest {
  return request.mode === 'describe' || request.mode === 'layout';
}

export function isRequestRunning({ status }: AiRequest): boolean {
  return status === 'draft' || status === 'sending';
}

export function isRequestClosed({ status }: AiRequest): boolean {
  return status === 'kept' || status === 'discarded';
}

/** Returns the prompt, or the names of a layout's regions. */
export function getTypedText(request: AiRequest): string | null {
  const regions = isNewPictureRequest(request) ? request.regions : null;
  return regions?.map(({ name }) => name).join(', ') ?? request.prompt;
}
