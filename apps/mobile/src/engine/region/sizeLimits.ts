/** The long side of the images that go to the model and come back. */
export const MAX_UPLOAD_SIDE = 1536;
/** A clip's preview takes at most 8 MB, which is what applying a page-sized paste leaves on a tablet's default page. */
export const MAX_PREVIEW_PIXEL_COUNT = 2e6;
/** How far around an area line separation must see to tell its lines from its colors, in upload pixels. */
export const SEPARATION_MARGIN = 32;
