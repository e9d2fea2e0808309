export { MAX_CLIP_COUNT, type Clip } from './lib/clipFiles';
export { constrainClipRect, drawPastePreview, getInitialClipRect } from './lib/clipPlacement';
export { useClipImage } from './model/useClipImage';
export { useClipTray, type ClipTrayState } from './model/useClipTray';
export { useCopyClip } from './model/useCopyClip';
export { usePasteClip } from './model/usePasteClip';
export { PastePanel } from './ui/PastePanel';
