import { LOCKOUT_DURATION_MS } from "@/constants/bluetooth";

/** Returns the whole seconds left. An end time too far ahead means that the phone's clock was set back. */
export function getLockoutSeconds(
  lockedUntilMs: number,
  nowMs: number,
): number {
  const remainingMs = lockedUntilMs - nowMs;
  if (remainingMs <= 0 || remainingMs > 2 * LOCKOUT_DURATION_MS) return 0;
  return Math.ceil(Math.min(remainingMs, LOCKOUT_DURATION_MS) / 1000);
}
