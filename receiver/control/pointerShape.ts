/** An arrow with its tip at the origin, in a square of `POINTER_SIZE` units. */
export const POINTER_PATH = 'M0 0L22 9L12.5 12.5L9 22Z';
export const POINTER_SIZE = 24;
export const POINTER_OUTLINE_WIDTH = 1.5;
