import { clampValue, getRectCenter, type Point, type Rect, type Size } from '@/engine/geometry';

const SELECTION_GAP = 12;
const STAGE_MARGIN = 8;

/** Returns the bar's top left corner: above the selection, below it when there is no room, and always on the stage. */
export function positionSelectionBar(selectionBounds: Rect, barSize: Size, stageSize: Size): Point {
  const yAbove = selectionBounds.y - SELECTION_GAP - barSize.height;
  const y = yAbove >= STAGE_MARGIN ? yAbove : selectionBounds.y + selectionBounds.height + SELECTION_GAP;
  const x = getRectCenter(selectionBounds).x - barSize.width / 2;
  return {
    x: clampValue(x, STAGE_MARGIN, stageSize.width - barSize.width - STAGE_MARGIN),
    y: clampValue(y, STAGE_MARGIN, stageSize.height - barSize.height - STAGE_MARGIN),
  };
}
