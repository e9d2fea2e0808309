import { MIN_UNDO_DEPTH, type EditHistory } from '@/engine/history';

import { CHECKPOINT_INTERVAL } from '../config/limits';
import type { Checkpoint, Round } from '../model/records';

/** Leaves out the checkpoints before the start of `history` and those of edits that were undone and then replaced. */
function listReachableCheckpoints(checkpoints: Checkpoint[], history: EditHistory): Checkpoint[] {
  const positions = history.listPositions();
  return checkpoints
    .filter(checkpoint => positions.includes(checkpoint.position))
    .sort((first, second) => first.position - second.position);
}

/** Returns the checkpoints from which edits lead to the page at `position`, the one with the fewest edits first. */
export function listEarlierCheckpoints(round: Round, history: EditHistory, position = history.position): Checkpoint[] {
  return listReachableCheckpoints(round.checkpoints, history)
    .filter(checkpoint => checkpoint.position <= position)
    .reverse();
}

export function findNearestCheckpoint(round: Round, history: EditHistory, position = history.position): Checkpoint {
  const [nearest] = listEarlierCheckpoints(round, history, position);
  if (nearest === undefined) {
    throw new Error(`Round ${round.id} has no checkpoint at or before position ${position}`);
  }
  return nearest;
}

/**
 * Adds `newCheckpoint` and drops the checkpoints that are no longer needed. The round keeps its base, the latest
 * checkpoint that is `MIN_UNDO_DEPTH` edits back, and one for every `CHECKPOINT_INTERVAL` edits from there.
 */
export function addCheckpoint(round: Round, newCheckpoint: Checkpoint, history: EditHistory): Round {
  const positions = history.listPositions();
  const countEdits = (from: number, to: number): number => positions.indexOf(to) - positions.indexOf(from);
  const candidates = listReachableCheckpoints([...round.checkpoints, newCheckpoint], history);
  const historyStartPosition =
    candidates.findLast(({ position }) => countEdits(position, history.position) >= MIN_UNDO_DEPTH)?.position ??
    history.startPosition;

  const checkpoints = round.checkpoints.filter(({ position }) => position === 0);
  let previousPosition = historyStartPosition;
  for (const candidate of candidates.filter(({ position }) => position > 0)) {
    const isRequired = candidate === newCheckpoint || candidate.position === historyStartPosition;
    if (isRequired || countEdits(previousPosition, candidate.position) >= CHECKPOINT_INTERVAL) {
      checkpoints.push(candidate);
      previousPosition = candidate.position;
    }
  }
  return { ...round, checkpoints, historyStartPosition };
}

/** Without the checkpoint that its history starts at, a round is rebuilt from its base and its whole journal. */
export function removeCheckpoint(round: Round, removedCheckpoint: Checkpoint): Round {
  return {
    ...round,
    checkpoints: round.checkpoints.filter(checkpoint => checkpoint !== removedCheckpoint),
    historyStartPosition: removedCheckpoint.position === round.historyStartPosition ? 0 : round.historyStartPosition,
  };
}
