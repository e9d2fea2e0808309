export { applyEdit, type EditResult, type ImageFileReader } from './applyEdit';
export { editSchema, type Edit } from './edit';
export { isSlowEdit } from './isSlowEdit';
