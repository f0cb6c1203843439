/** Returns the nearest-rank percentile, or undefined for no values. `fraction` is in (0, 1]. */
export function computePercentile(
  values: number[],
  fraction: number,
): number | undefined {
  return Float64Array.from(values).sort()[
    Math.ceil(values.length * fraction) - 1
  ];
}

/** Returns the difference between each pair of consecutive values. */
export function computeSteps(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}
