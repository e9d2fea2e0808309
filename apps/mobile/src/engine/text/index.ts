export { drawTextItem } from './drawTextItem';
export { measureTextBox } from './layout';
export { registerPageFont } from './pageFont';
export { findTextItemAt, getTextBox, MAX_TEXT_LENGTH, textItemSchema, type TextItem } from './textItem';
