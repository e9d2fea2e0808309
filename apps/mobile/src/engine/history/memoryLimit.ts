/** The Skia memory for the layers and the undo cache of an open drawing. With thumbnails it stays under 450 MB. */
export const MAX_DRAWING_BYTES = 440e6;
