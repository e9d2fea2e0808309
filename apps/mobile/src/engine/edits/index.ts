export { applyEdit } from './applyEdit';
export { editSchema, type Edit, type EditResult, type StrokeEdit } from './edit';
export { renderEdit, type EditServices } from './renderEdit';
export { STROKE_LAYER_KINDS } from './strokeTarget';
