export type * from './schema';
export type { Style as PictureStyle } from './schema';
