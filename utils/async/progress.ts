/** Rounds down to a whole percent, which bounds the number of renders. */
export function roundProgress(fraction: number): number {
  return Math.min(1, Math.floor(fraction * 100) / 100);
}
