import { fromByteArray } from "base64-js";
import type { ScanOptions } from "react-native-ble-plx";
import type { Peripheral } from "@/dev/simulator/peripheral.types";
import type { Simulation } from "@/dev/simulator/Simulation";
import { encodeText } from "@/dev/simulator/wire";
import type {
  BleFailure,
  BleListener,
  BleScanResult,
} from "@/types/platform/services.types";
import { createBleError, findAdapterError } from "./adapter";

const TICK_INTERVAL_MS = 50;
const ANDROID_THROTTLE = { windowMs: 30_000, maxStartCount: 5 };

interface ActiveScan {
  listener: BleListener<BleScanResult>;
  timer: ReturnType<typeof setInterval>;
}

export class SimulatedScanner {
  /** More than one entry means that a scan was started without stopping the previous one. */
  readonly activeScans: ActiveScan[] = [];
  readonly startTimesMs: number[] = [];
  /** The operating system keeps the first name that it saw. */
  private readonly cachedNames = new Map<string, string | null>();

  constructor(
    private readonly simulation: Simulation,
    private readonly isConnected: (id: string) => boolean,
  ) {}

  startScan(options: ScanOptions, listener: BleListener<BleScanResult>): void {
    const error = this.findStartError();
    if (error) return listener(error, null);
    this.startTimesMs.push(Date.now());
    const reportsDuplicates =
      this.simulation.phone.platform === "android" || options.allowDuplicates;
    const nextAdvertTimesMs = new Map<Peripheral, number>();

    const timer = setInterval(() => {
      for (const peripheral of this.simulation.peripherals) {
        const isDue = Date.now() >= (nextAdvertTimesMs.get(peripheral) ?? 0);
        if (!isDue || !peripheral.isPowered || this.isConnected(peripheral.id))
          continue;
        nextAdvertTimesMs.set(
          peripheral,
          reportsDuplicates
            ? Date.now() + peripheral.advertIntervalMs - TICK_INTERVAL_MS / 2
            : Infinity,
        );
        // A device's first result arrives before its scan response, which holds the name.
        if (!this.cachedNames.has(peripheral.id))
          listener(null, {
            ...this.buildResult(peripheral),
            localName: null,
            name: null,
          });
        listener(null, this.buildResult(peripheral));
      }
    }, TICK_INTERVAL_MS);
    this.activeScans.push({ listener, timer });
  }

  stopScan(): void {
    clearInterval(this.activeScans.pop()?.timer);
  }

  failScans(error: BleFailure): void {
    for (const { listener, timer } of this.activeScans.splice(0)) {
      clearInterval(timer);
      listener(error, null);
    }
  }

  private findStartError(): BleFailure | null {
    const { phone } = this.simulation;
    const adapterError = findAdapterError(phone);
    if (adapterError || phone.platform === "ios") return adapterError;
    if (phone.location === "off") return createBleError("locationDisabled");
    const recentStarts = this.startTimesMs.filter(
      (timeMs) => Date.now() - timeMs < ANDROID_THROTTLE.windowMs,
    );
    return recentStarts.length >= ANDROID_THROTTLE.maxStartCount
      ? createBleError("scanStartFailed")
      : null;
  }

  private buildResult(peripheral: Peripheral): BleScanResult {
    const {
      localName,
      manufacturerSections = [],
      serviceData = {},
      serviceUuids = [],
    } = peripheral.firmware.buildAdvert();
    const isAndroid = this.simulation.phone.platform === "android";
    if (!this.cachedNames.has(peripheral.id))
      this.cachedNames.set(peripheral.id, localName);

    // Android keeps only the last manufacturer section. iOS joins them.
    const manufacturerData = (
      isAndroid ? manufacturerSections.slice(-1) : manufacturerSections
    ).flatMap((section) => [...section]);
    const androidRecord = [
      2,
      0x01,
      0x06,
      ...manufacturerSections.flatMap((section) => [
        section.length + 1,
        0xff,
        ...section,
      ]),
      0,
      0,
    ];
    const serviceEntries = Object.entries(serviceData).map(([uuid, value]) => [
      uuid,
      fromByteArray(value),
    ]);
    return {
      id: peripheral.id,
      name: this.cachedNames.get(peripheral.id) ?? null,
      localName,
      rssi: peripheral.sampleRssi(),
      isConnectable: peripheral.isConnectable,
      manufacturerData:
        manufacturerData.length > 0
          ? fromByteArray(Uint8Array.from(manufacturerData))
          : null,
      rawScanRecord: fromByteArray(
        isAndroid
          ? Uint8Array.from(androidRecord)
          : encodeText(JSON.stringify({ localName })),
      ),
      serviceData:
        serviceEntries.length > 0 ? Object.fromEntries(serviceEntries) : null,
      serviceUUIDs: serviceUuids.length > 0 ? serviceUuids : null,
    };
  }
}
