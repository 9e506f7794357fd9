export const MAX_PHOTO_MEGABYTES = 50;
/** Decoding takes 4 bytes for each pixel. */
export const MAX_PHOTO_MEGAPIXELS = 65;
export const MAX_VIDEO_MEGABYTES = 2000;
/** The longer edge of an imported photo, in pixels. */
export const MAX_PHOTO_EDGE = 4096;
