import type { Layers } from '@/engine/layers';
import { createId } from '@/shared/lib';

import type { Checkpoint, Manifest, Round } from '../model/records';
import type { ImageFiles } from './ImageFiles';
import { JOURNALS_DIRECTORY } from './paths';

type RoundOrigin = Pick<Round, 'drawingId' | 'parentRoundId' | 'index' | 'source' | 'prompt'>;
type RoundHistory = Pick<Round, 'strokesPath' | 'checkpoints' | 'historyStartPosition'>;

export function getRound({ rounds }: Pick<Manifest, 'rounds'>, roundId: string): Round {
  const round = rounds.find(({ id }) => id === roundId);
  if (round === undefined) {
    throw new Error(`No round has the id ${roundId}`);
  }
  return round;
}

export function getCurrentRound(manifest: Manifest): Round {
  return getRound(manifest, manifest.drawing.currentRoundId);
}

/** Adds `round`, or replaces the round with its id, and makes it current. */
export function setCurrentRound({ drawing, rounds }: Manifest, round: Round, updatedAt = drawing.updatedAt): Manifest {
  return {
    drawing: { ...drawing, currentRoundId: round.id, thumbnailPath: round.imagePath, updatedAt },
    rounds: [...rounds.filter(({ id }) => id !== round.id), round].sort((first, second) => first.index - second.index),
  };
}

function createEmptyHistory(base: Checkpoint): RoundHistory {
  return {
    strokesPath: `${JOURNALS_DIRECTORY}/${createId()}`,
    checkpoints: [{ ...base, position: 0 }],
    historyStartPosition: 0,
  };
}

/** Writes the files of a round whose base is `layers`, and returns its record for the caller to commit. */
export async function writeRound(imageFiles: ImageFiles, layers: Layers, origin: RoundOrigin): Promise<Round> {
  const id = createId();
  return {
    id,
    ...origin,
    ...createEmptyHistory(await imageFiles.writeCheckpoint(layers, id, 0)),
    imagePath: await imageFiles.writeThumbnail(layers),
    imagePosition: 0,
    branchPoint: null,
    createdAt: new Date().toISOString(),
  };
}

/** Gives `round` the base `base` and an empty journal. Without an `imagePath` of `base`, its thumbnail becomes stale. */
export function resetRound(round: Round, base: Checkpoint, imagePath?: string): Round {
  const image = { imagePath: imagePath ?? round.imagePath };
  return {
    ...round,
    ...createEmptyHistory(base),
    ...image,
    imagePosition: imagePath === undefined ? null : 0,
    branchPoint: round.branchPoint && { checkpoint: { ...base, position: 0 }, ...image },
  };
}

/** Returns `round` under another id. Both records refer to the same files. */
export function changeRoundId(round: Round, id: string): Round {
  const assignCheckpoint = (checkpoint: Checkpoint): Checkpoint => ({
    ...checkpoint,
    layers: checkpoint.layers.map(layer => ({ ...layer, roundId: id })),
  });
  const { checkpoints, branchPoint } = round;
  return {
    ...round,
    id,
    checkpoints: checkpoints.map(assignCheckpoint),
    branchPoint: branchPoint && { ...branchPoint, checkpoint: assignCheckpoint(branchPoint.checkpoint) },
  };
}

/** Transfers the current round's journal to a new `manual` child, and returns the round to its branch point. */
export function moveEditsToChildRound(manifest: Manifest): Manifest {
  const parent = getCurrentRound(manifest);
  if (parent.branchPoint === null) {
    throw new Error(`Round ${parent.id} has no branchPoint to return to`);
  }
  const child: Round = {
    ...changeRoundId(parent, createId()),
    parentRoundId: parent.id,
    index: manifest.rounds.length + 1,
    source: 'manual',
    prompt: null,
    branchPoint: null,
    createdAt: new Date().toISOString(),
  };
  const restoredParent = resetRound(parent, parent.branchPoint.checkpoint, parent.branchPoint.imagePath);
  return setCurrentRound(setCurrentRound(manifest, restoredParent), child, child.createdAt);
}
