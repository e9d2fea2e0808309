import type { Point, Size } from '@/engine/geometry';
import { triggerHaptic } from '@/shared/lib';
import { showActionMenu, showPrompt, showToast } from '@/shared/model';

import { MAX_LOOP_COUNT, MAX_LOOP_NAME_LENGTH } from '../config/limits';
import { convertLineToLoop, type Loop } from '../lib/loops';
import { deleteLoop, renameLoop, saveLoop, useDraftStore } from './draftStore';

export const OPEN_LOOP_MESSAGE = 'Close the loop';

const REJECTED_LINE_MESSAGES = {
  tooSmall: 'Circle a bigger area',
  tooMany: `A layout holds up to ${MAX_LOOP_COUNT} loops`,
};

function promptForName(loop: Loop): void {
  showPrompt({
    title: 'What goes here?',
    label: 'Name',
    initialValue: loop.name,
    maxLength: MAX_LOOP_NAME_LENGTH,
    submitLabel: 'Done',
    onSubmit: name => renameLoop(loop, name),
  });
}

function saveClosedLoop(loop: Loop): void {
  const closedLoop = { ...loop, isClosed: true };
  saveLoop(closedLoop);
  triggerHaptic('select');
  promptForName(closedLoop);
}

export function addLine(line: Point[], pageSize: Size): void {
  const outcome = convertLineToLoop(line, useDraftStore.getState().loops, pageSize);
  if (outcome.status !== 'drawn') {
    showToast(REJECTED_LINE_MESSAGES[outcome.status], { tone: 'warning' });
  } else if (outcome.loop.isClosed) {
    saveClosedLoop(outcome.loop);
  } else {
    saveLoop(outcome.loop);
  }
}

export function showLoopMenu(loop: Loop): void {
  showActionMenu({
    title: loop.isClosed ? loop.name || 'No name yet' : OPEN_LOOP_MESSAGE,
    message: loop.isClosed ? 'Drag the name to move its loop.' : 'Draw on from one end until you reach the other.',
    items: [
      loop.isClosed
        ? { label: loop.name === '' ? 'Name it' : 'Rename', icon: 'pencil', onPress: () => promptForName(loop) }
        : { label: 'Close it for me', icon: 'lasso', onPress: () => saveClosedLoop(loop) },
      { label: 'Delete', icon: 'trash', isDestructive: true, onPress: () => deleteLoop(loop) },
    ],
  });
}

/** Returns whether the layout can be sent. Otherwise it shows what is missing. */
export function validateLayout(): boolean {
  const { loops } = useDraftStore.getState();
  const unnamedLoop = loops.find(({ name }) => name === '');
  if (loops.length === 0) {
    showToast('Draw a loop on the page first', { tone: 'warning' });
  } else if (loops.some(({ isClosed }) => !isClosed)) {
    showToast(OPEN_LOOP_MESSAGE, { tone: 'warning' });
  } else if (unnamedLoop !== undefined) {
    promptForName(unnamedLoop);
  } else {
    return true;
  }
  return false;
}
