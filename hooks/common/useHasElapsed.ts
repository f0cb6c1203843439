import { useEffect, useState } from "react";
import { startTimeout } from "@/utils/async/timeout";

/** Turns true `delayMs` after mounting. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(delayMs === 0);
  useEffect(() => {
    if (!hasElapsed) return startTimeout(delayMs, () => setHasElapsed(true));
  }, [hasElapsed, delayMs]);
  return hasElapsed;
}
