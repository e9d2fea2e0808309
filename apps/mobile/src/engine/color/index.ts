export { formatHexColor, hexColorSchema, sampleColor } from './hexColor';
