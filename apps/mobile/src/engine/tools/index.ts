export { CanvasEditor } from './CanvasEditor';
export { LASSO_STYLE } from './lassoTool';
export type { EditorEvent, ToolId, ToolSettings } from './types';
