import { createContext } from "react";

const TICK_INTERVAL_MS = 500;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

export function addTickListener(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(
      () => listeners.forEach((notifyListener) => notifyListener()),
      TICK_INTERVAL_MS,
    );
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Subscribes to the ticks of the one shared timer. */
export const ClockContext = createContext(addTickListener);
