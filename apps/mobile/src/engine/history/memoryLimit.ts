/** Skia memory for a drawing's layers and undo cache. The rest of 450 MB is for Keep's upload-size images. */
export const MAX_DRAWING_BYTES = 430e6;
