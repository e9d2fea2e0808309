export { EditHistory, MIN_UNDO_DEPTH } from './EditHistory';
export { LayerEditor } from './LayerEditor';
export { getFreeByteCount, getImageByteCount, getReplayByteCount } from './memoryBudget';
