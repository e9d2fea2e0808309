export { changeBox, getMinBoxWidth, moveTail } from './lib/textChanges';
export { usePageFont } from './model/usePageFont';
export { useTextEditor, type TextEditor } from './model/useTextEditor';
export { TextControls } from './ui/TextControls';
export { TextEntrySheet } from './ui/TextEntrySheet';
