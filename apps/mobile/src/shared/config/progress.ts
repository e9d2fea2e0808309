/** Work that ends sooner shows no progress indicator, so that none flashes. */
export const PROGRESS_DELAY_MS = 100;
