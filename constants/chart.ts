export const PLOT_MARGINS = { left: 34, right: 6, top: 8, bottom: 14 };

/** Temperature above humidity. */
export const STACKED_PLOT_HEIGHTS = [160, 92];

/** As tall as the stacked plots with their margins, so that the controls never move under a finger. */
export const SINGLE_PLOT_HEIGHT = 274;

export const CHART_SKELETON_HEIGHT = 420;
export const TIME_AXIS_HEIGHT = 18;
export const DOT_SIZE = 6;
export const MARKER_RADIUS = 8;
export const SHADE_OPACITY = 0.28;
export const LIMIT_DASH_PATTERN = [6, 4];
