import { use, useSyncExternalStore } from "react";
import { ClockContext } from "@/contexts/ClockContext";

/** Derives a value from the current time, and renders again only when that value changes. */
export function useClock<Value extends number | boolean>(
  deriveValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(use(ClockContext), () => deriveValue(Date.now()));
}
