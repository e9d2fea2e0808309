export { createTitle } from './lib/createTitle';
export { convertRegionsToLoops } from './lib/loops';
export { type NewPictureOptions, resetDraft, restoreDraft } from './model/draftStore';
export { DescribeForm } from './ui/DescribeForm';
export { FittedPage } from './ui/FittedPage';
export { LayoutForm } from './ui/LayoutForm';
export { LayoutPage } from './ui/LayoutPage';
export { LoopOutlines } from './ui/LoopOutlines';
