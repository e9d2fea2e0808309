export { findMainColors, type Rgb } from './mainColors';
export { separateLines } from './separateLines';
