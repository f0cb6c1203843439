import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import type { Firmware, Peripheral } from "./peripheral.types";
import { createRandom } from "./random";
import type { LogRow, SensorSpec } from "./scenario";
import { encodeText, getDataView } from "./wire";

const POWER_FAULT_DURATION_MS = 2000;

type CountedFault =
  "failedConnectCount" | "ignoredAuthCount" | "ignoredWriteCount";

/** An id that is not a MAC address, as on iOS, gets a stable address derived from it. */
function resolveAddress({ id, address = id }: SensorSpec): Uint8Array {
  const hex = address.replace(/[:-]/g, "");
  return /^[0-9a-f]{12}$/i.test(hex)
    ? hexToBytes(hex)
    : md5(encodeText(id)).slice(0, 6);
}

/** The hardware that every family shares: power, clock, log memory and pending faults. */
export class SimulatedSensor implements Peripheral {
  readonly id: string;
  readonly isConnectable = true;
  readonly address: Uint8Array;
  readonly firmware: Firmware;
  name: string;
  lifetimeRecordCount: number;
  private readonly getRandom: () => number;
  private lastLoggedAtMs = Date.now();

  constructor(
    /** Mutable: tests change readings, the clock and faults through it. */
    readonly spec: SensorSpec,
    createFirmware: (sensor: SimulatedSensor) => Firmware,
    private readonly onChange: () => void,
  ) {
    this.id = spec.id;
    this.address = resolveAddress(spec);
    this.name =
      spec.name ??
      `Sensor ${bytesToHex(this.address.subarray(4)).toUpperCase()}`;
    this.lifetimeRecordCount = spec.log.length;
    this.getRandom = createRandom(getDataView(this.address).getUint32(2));
    this.firmware = createFirmware(this);
  }

  get isPowered(): boolean {
    return this.spec.isPowered;
  }

  get advertIntervalMs(): number {
    return this.spec.advertIntervalMs;
  }

  get pairingDelayMs(): number {
    return this.spec.pinEntrySeconds * 1000;
  }

  sampleRssi(): number {
    return Math.round(
      this.spec.rssi + (2 * this.getRandom() - 1) * this.spec.rssiNoiseDb,
    );
  }

  acceptsConnection(): boolean {
    this.logElapsedIntervals();
    return !this.consumeFault("failedConnectCount");
  }

  /** Returns true, and decrements the counter, while the fault has occurrences left. */
  consumeFault(fault: CountedFault): boolean {
    if (this.spec.faults[fault] <= 0) return false;
    this.spec.faults[fault]--;
    return true;
  }

  setPower(isPowered: boolean): void {
    this.spec.isPowered = isPowered;
    this.onChange();
  }

  interruptPower(): void {
    this.setPower(false);
    setTimeout(() => this.setPower(true), POWER_FAULT_DURATION_MS);
  }

  readClock(): number {
    return Math.floor(Date.now() / 1000) + this.spec.clockOffsetS;
  }

  setClock(time: number): void {
    this.spec.clockOffsetS += time - this.readClock();
  }

  /** A full log drops its oldest record. */
  appendRecord(row: LogRow): void {
    this.spec.log.push(row);
    this.lifetimeRecordCount++;
    if (this.spec.log.length > this.spec.logCapacity) this.spec.log.shift();
  }

  getBatteryMillivolts(): number {
    return 2200 + 8 * this.spec.batteryPct;
  }

  private logElapsedIntervals(): void {
    const { logIntervalS, clockOffsetS, temperatureC, humidity } = this.spec;
    while (
      logIntervalS &&
      Date.now() - this.lastLoggedAtMs >= logIntervalS * 1000
    ) {
      this.lastLoggedAtMs += logIntervalS * 1000;
      this.appendRecord([
        Math.floor(this.lastLoggedAtMs / 1000) + clockOffsetS,
        temperatureC,
        humidity,
      ]);
    }
  }
}
