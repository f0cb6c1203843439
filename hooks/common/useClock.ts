import { useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 500;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function addTickListener(listener: () => void): () => void {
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

/** Derives a value from the current time, and renders again only when that value changes. */
export function useClock<Value extends number | boolean>(
  deriveValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(addTickListener, () => deriveValue(Date.now()));
}
