/** The figures that are shown for each quantity, in display order. */
export const STATISTIC_FIELDS = ["min", "mean", "max"] as const;
