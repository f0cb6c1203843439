import { SCAN_DURATION_MS } from "@/constants/bluetooth";
import type { FullScan, ScanState } from "@/types/bluetooth/link.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { createObservable, type Observable } from "@/utils/async/observable";
import { isReceivingAdverts } from "@/utils/sensor/scanState";

/** A timer can fire slightly early by the wall clock. */
const MIN_DURATION_MS = SCAN_DURATION_MS - 100;

/**
 * Publishes each full scan as it ends, with the time of its start.
 * A round is one scan, and the sensors that it heard first are out of reach by its end.
 */
export function trackFullScans(
  scanState: Observable<ScanState>,
  nearbySensors: Observable<NearbySensor[]>,
): Observable<FullScan | null> {
  const lastFullScan = createObservable<FullScan | null>(null);
  let startedAtMs: number | null = null;
  scanState.addListener((state) => {
    if (isReceivingAdverts(state)) {
      startedAtMs ??= Date.now();
      return;
    }
    if (startedAtMs !== null && Date.now() - startedAtMs >= MIN_DURATION_MS)
      lastFullScan.setValue({
        startedAt: Math.floor(startedAtMs / 1000),
        sensors: nearbySensors.getValue(),
      });
    startedAtMs = null;
  });
  return lastFullScan;
}
