import type { BleClient } from "@/types/platform/services.types";
import type { Advert } from "@/types/sensor/advert.types";
import { ignoreError, type AppError } from "@/utils/async/appError";
import { convertBleError } from "./bleErrors";
import { parseScanResult } from "./parseScanResult";

/** Android refuses a sixth start within 30 s. The window has a margin for clock differences. */
const MAX_STARTS_PER_WINDOW = 5;
const THROTTLE_WINDOW_MS = 30_500;
/** Android demotes a scan that runs for a long time, so a long one is restarted. */
const RESTART_INTERVAL_MS = 240_000;
const LOW_LATENCY_SCAN_MODE = 2;

interface ScanHandlers {
  onDefer(): void;
  onStart(): void;
  onAdvert(advert: Advert): void;
  onError(error: AppError): void;
}

/** The native scan. A start that would exceed Android's rate limit is deferred. */
export class ThrottledScan {
  isRunning = false;
  private recentStartTimesMs: number[] = [];
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly getClient: () => BleClient,
    private readonly handlers: ScanHandlers,
  ) {}

  startScan(): void {
    if (this.isRunning) return;
    clearTimeout(this.timer);
    const nowMs = Date.now();
    this.recentStartTimesMs = this.recentStartTimesMs.filter(
      (timeMs) => Math.abs(nowMs - timeMs) < THROTTLE_WINDOW_MS,
    );
    if (this.recentStartTimesMs.length >= MAX_STARTS_PER_WINDOW) {
      this.timer = setTimeout(
        () => this.startScan(),
        this.recentStartTimesMs[0] + THROTTLE_WINDOW_MS - nowMs,
      );
      this.handlers.onDefer();
      return;
    }
    this.recentStartTimesMs.push(nowMs);
    this.isRunning = true;
    this.timer = setTimeout(() => {
      this.stopScan();
      this.startScan();
    }, RESTART_INTERVAL_MS);
    this.handlers.onStart();

    const options = { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE };
    this.getClient()
      .startDeviceScan(null, options, (error, result) => {
        if (error) this.handleError(error);
        else if (result) this.handlers.onAdvert(parseScanResult(result));
      })
      .catch((error: unknown) => this.handleError(error));
  }

  stopScan(): void {
    clearTimeout(this.timer);
    if (!this.isRunning) return;
    this.isRunning = false;
    this.getClient().stopDeviceScan().catch(ignoreError);
  }

  private handleError(error: unknown): void {
    // The library keeps the listener of a failed scan until it is stopped.
    this.stopScan();
    this.handlers.onError(convertBleError(error));
  }
}
