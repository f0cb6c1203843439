export const MIN_TOUCH_SIZE = 44;
export const PAGE_PADDING = 16;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 10;
export const MAX_CONTENT_WIDTH = 720;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
/** For faster work, a progress bar would only flash. */
export const PROGRESS_DELAY_MS = 300;
