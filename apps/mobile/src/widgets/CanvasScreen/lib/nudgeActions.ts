import type { Point } from '@/engine/geometry';

/** In page pixels. */
const NUDGE_DISTANCE = 40;

/** Screen reader actions that stand in for a drag. */
export const NUDGE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', offset: { x: -NUDGE_DISTANCE, y: 0 } },
  { name: 'moveRight', label: 'Move right', offset: { x: NUDGE_DISTANCE, y: 0 } },
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -NUDGE_DISTANCE } },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: NUDGE_DISTANCE } },
];

export function findNudgeOffset(actionName: string): Point | undefined {
  return NUDGE_ACTIONS.find(action => action.name === actionName)?.offset;
}
