import { SCAN_DURATION_MS } from "@/constants/bluetooth";
import type { ScanState } from "@/types/bluetooth/link.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { createObservable, type Observable } from "@/utils/async/observable";
import { isReceivingAdverts } from "@/utils/sensor/scanState";

/** A timer can fire slightly early by the wall clock. */
const MIN_DURATION_MS = SCAN_DURATION_MS - 100;

/**
 * Publishes the start time of each scan that was long enough to hear every sensor in reach, as it ends.
 * A round is one scan, and the sensors that it heard first are out of reach by its end.
 */
export function trackFullScans(
  scanState: Observable<ScanState>,
): Observable<UnixSeconds | null> {
  const lastFullScanAt = createObservable<UnixSeconds | null>(null);
  let startedAtMs: number | null = null;
  scanState.addListener((state) => {
    if (isReceivingAdverts(state)) {
      startedAtMs ??= Date.now();
      return;
    }
    if (startedAtMs !== null && Date.now() - startedAtMs >= MIN_DURATION_MS)
      lastFullScanAt.setValue(Math.floor(startedAtMs / 1000));
    startedAtMs = null;
  });
  return lastFullScanAt;
}
