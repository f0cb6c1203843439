import type { Subscription } from "react-native-ble-plx";
import { SCAN_DURATION_MS } from "@/constants/bluetooth";
import type { AdvertListener, ScanState } from "@/types/bluetooth/link.types";
import type { ErrorCode } from "@/types/common/error.types";
import type {
  BleAdapterState,
  BleClient,
  PermissionService,
} from "@/types/platform/services.types";
import { ThrottledScan } from "./ThrottledScan";

const PERMISSION_NEEDED: ScanState = {
  status: "permissionNeeded",
  cause: null,
};
const BLUETOOTH_OFF: ScanState = { status: "bluetoothOff", cause: null };
const UNSUPPORTED: ScanState = {
  status: "stopped",
  cause: "bluetoothUnsupported",
};

const STATES_BY_ADAPTER_STATE: Partial<Record<BleAdapterState, ScanState>> = {
  Unauthorized: PERMISSION_NEEDED,
  PoweredOff: BLUETOOTH_OFF,
  Resetting: BLUETOOTH_OFF,
  Unsupported: UNSUPPORTED,
};

const STATES_BY_ERROR_CODE: Partial<Record<ErrorCode, ScanState>> = {
  permissionDenied: PERMISSION_NEEDED,
  bluetoothOff: BLUETOOTH_OFF,
  bluetoothUnsupported: UNSUPPORTED,
  locationOff: { status: "stopped", cause: "locationOff" },
};

/** Runs the native scan while one is requested and permission, adapter and app state allow it. */
export class ScanController {
  private readonly scan: ThrottledScan;
  private timedListener: AdvertListener | null = null;
  private hasTimedScanFinished = false;
  private durationTimer?: ReturnType<typeof setTimeout>;
  private readonly continuousListeners: AdvertListener[] = [];
  private activeListeners = new Set<AdvertListener>();

  private adapterSubscription?: Subscription;
  private adapterState: BleAdapterState = "Unknown";
  private permissionRequest?: Promise<boolean>;
  private hasPermission: boolean | null = null;
  private isForeground = true;
  private errorState: ScanState | null = null;

  constructor(
    private readonly getClient: () => BleClient,
    private readonly permissions: PermissionService,
    private readonly onStateChange: (state: ScanState) => void,
  ) {
    this.scan = new ThrottledScan(getClient, {
      onDefer: () => onStateChange({ status: "scanning", cause: "deferred" }),
      onStart: () => {
        onStateChange({ status: "scanning", cause: null });
        this.startDurationTimer();
      },
      onAdvert: (advert) =>
        this.activeListeners.forEach((listener) => listener(advert)),
      onError: ({ code }) => {
        this.errorState = STATES_BY_ERROR_CODE[code] ?? {
          status: "stopped",
          cause: "scanFailed",
        };
        this.reconcileScan();
      },
    });
  }

  startTimedScan(listener: AdvertListener): void {
    this.timedListener = listener;
    this.resetTimedScan();
    void this.refreshAccess();
  }

  stopTimedScan(): void {
    this.timedListener = null;
    this.clearDurationTimer();
    this.reconcileScan();
  }

  startContinuousScan(listener: AdvertListener): () => void {
    this.continuousListeners.push(listener);
    void this.refreshAccess();
    return () => {
      this.continuousListeners.splice(
        this.continuousListeners.indexOf(listener),
        1,
      );
      this.reconcileScan();
    };
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    // No event reports a change of permission or of the location switch.
    if (isForeground && this.permissionRequest) void this.refreshAccess();
    else this.reconcileScan();
  }

  dispose(): void {
    this.continuousListeners.length = 0;
    this.stopTimedScan();
    this.adapterSubscription?.remove();
  }

  private async refreshAccess(): Promise<void> {
    // Requested once per launch: Android's dialog itself causes a foreground event.
    this.permissionRequest ??= this.permissions
      .requestPermission()
      .catch(() => false);
    await this.permissionRequest;
    this.hasPermission = await this.permissions.checkPermission();
    this.errorState = null;
    this.adapterSubscription ??= this.getClient().onStateChange(
      (adapterState) => {
        this.adapterState = adapterState;
        this.errorState = null;
        this.reconcileScan();
      },
      true,
    );
    this.reconcileScan();
  }

  private getBlockingState(): ScanState | null {
    if (this.hasPermission === false) return PERMISSION_NEEDED;
    return STATES_BY_ADAPTER_STATE[this.adapterState] ?? this.errorState;
  }

  private reconcileScan(): void {
    const blockingState = this.getBlockingState();
    const isAllowed = !blockingState && this.isForeground;
    // An interrupted or finished timed scan runs again in full once scanning is allowed.
    if (!isAllowed) this.resetTimedScan();

    this.activeListeners = new Set(this.continuousListeners);
    if (this.timedListener && !this.hasTimedScanFinished)
      this.activeListeners.add(this.timedListener);
    const shouldScan = isAllowed && this.activeListeners.size > 0;
    const idleStatus = this.hasTimedScanFinished ? "finished" : "stopped";
    this.onStateChange(
      blockingState ?? {
        status: shouldScan ? "scanning" : idleStatus,
        cause: null,
      },
    );

    if (!shouldScan || this.adapterState !== "PoweredOn") this.scan.stopScan();
    else if (this.scan.isRunning) this.startDurationTimer();
    else this.scan.startScan();
  }

  private startDurationTimer(): void {
    if (!this.timedListener || this.hasTimedScanFinished) return;
    this.durationTimer ??= setTimeout(() => {
      this.hasTimedScanFinished = true;
      this.reconcileScan();
    }, SCAN_DURATION_MS);
  }

  private clearDurationTimer(): void {
    clearTimeout(this.durationTimer);
    this.durationTimer = undefined;
  }

  private resetTimedScan(): void {
    this.clearDurationTimer();
    this.hasTimedScanFinished = false;
  }
}
