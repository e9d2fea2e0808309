export const MAX_TITLE_LENGTH = 60;
export const MAX_PAGE_SIDE = 4096;
export const MAX_THUMBNAIL_SIDE = 512;

/** The number of edits between checkpoints. Opening a drawing or a deep undo replays less than twice as many. */
export const CHECKPOINT_INTERVAL = 20;

/** How long after the last change the thumbnail and any due checkpoint are written. */
export const IDLE_SAVE_DELAY_MS = 1000;
export const SAVE_RETRY_DELAY_MS = 5000;
