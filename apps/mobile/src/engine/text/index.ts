export { drawTextItem } from './drawTextItem';
export { getTextPadding, measureTextBox } from './layout';
export { registerPageFont } from './pageFont';
export { findTextItemAt, getTextBox, MAX_TEXT_LENGTH, textItemSchema, upsertTextItem, type TextItem } from './textItem';
