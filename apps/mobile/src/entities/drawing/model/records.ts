import { z } from 'zod';

import { BACKGROUND_KINDS, LAYER_KINDS } from '@/engine/layers';
import { textItemSchema } from '@/engine/text';

import { MAX_PAGE_SIDE, MAX_TITLE_LENGTH } from '../config/limits';

/** The version of a drawing's files, which docs/file-format.md describes. */
export const FORMAT_VERSION = 1;

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const pageSideSchema = z.int().min(1).max(MAX_PAGE_SIDE);
/** The number of a journal record, from 1. Position 0 is the page before any edit. */
const positionSchema = z.int().nonnegative();
/** Relative to the drawing's directory. */
const pathSchema = z.string().regex(/^[a-z]+\/[\w-]+(\.png)?$/);

export const pictureStyleSchema = z.enum(['simple', 'pencil', 'watercolor', 'crayon', 'manga']);

export const drawingSchema = z.object({
  id: idSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  width: pageSideSchema,
  height: pageSideSchema,
  currentRoundId: idSchema,
  thumbnailPath: pathSchema,
  /** The style that AI drew the picture in. Later AI edits ask for it again. */
  style: pictureStyleSchema.nullable(),
});

const layerSchema = z.object({
  id: idSchema,
  roundId: idSchema,
  kind: z.enum(LAYER_KINDS),
  imagePath: pathSchema.nullable(),
  order: z.int(),
  visible: z.boolean(),
});

/** The layers of a round after the edit at `position`. */
const checkpointSchema = z.object({
  position: positionSchema,
  layers: z.array(layerSchema).length(LAYER_KINDS.length),
  textItems: z.array(textItemSchema.extend({ layerId: idSchema })),
  backgroundKind: z.enum(BACKGROUND_KINDS).nullable(),
  backgroundOpacity: z.number().min(0).max(1),
});

const roundSchema = z.object({
  id: idSchema,
  drawingId: idSchema,
  parentRoundId: idSchema.nullable(),
  /** The number that the user sees, from 1 in order of creation. */
  index: z.int().positive(),
  source: z.enum(['manual', 'aiFix', 'aiAdd', 'aiReplace', 'describe', 'layout', 'import', 'extract']),
  prompt: z.string().nullable(),
  createdAt: timestampSchema,
  /** The page at `imagePosition`, flattened on paper at thumbnail size. */
  imagePath: pathSchema,
  imagePosition: positionSchema.nullable(),
  /** The directory of the journal. */
  strokesPath: pathSchema,
  /** In ascending order of position. The first is the base, at position 0. */
  checkpoints: z.array(checkpointSchema).min(1),
  /** The position of the oldest checkpoint that undo can reach. Opening reads the journal from here. */
  historyStartPosition: positionSchema,
  /** The page that the latest child was made from. Null until the round has a child. */
  branchPoint: z.object({ checkpoint: checkpointSchema, imagePath: pathSchema }).nullable(),
});

export const manifestSchema = z
  .object({ drawing: drawingSchema, rounds: z.array(roundSchema) })
  .refine(({ drawing, rounds }) => rounds.some(round => round.id === drawing.currentRoundId), {
    message: 'drawing.currentRoundId is not the id of a round',
  });

export type Drawing = z.infer<typeof drawingSchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type Round = z.infer<typeof roundSchema>;
export type RoundSource = Round['source'];
export type Manifest = z.infer<typeof manifestSchema>;
