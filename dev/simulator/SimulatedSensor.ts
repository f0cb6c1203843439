import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { DataLogger } from "./DataLogger";
import { SIMULATED_FAMILIES } from "./firmware/simulatedFamilies";
import type { Firmware, Peripheral } from "./peripheral.types";
import { createRandom } from "./random";
import type { SensorSpec } from "./scenario";
import { encodeText, getDataView } from "./wire";
import type { World } from "./World";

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

/** A data logger with a radio: the hardware that every family's firmware runs on. */
export class SimulatedSensor extends DataLogger implements Peripheral {
  readonly id: string;
  readonly address: Uint8Array;
  readonly firmware: Firmware;
  name: string;
  private readonly getRandom: () => number;
  private isConnected = false;

  constructor(
    spec: SensorSpec,
    private readonly world: World,
  ) {
    const family = SIMULATED_FAMILIES[spec.family];
    super(spec, spec.powerLoss ?? family.powerLoss, () => world.getTrueTime());
    this.id = spec.id;
    this.address = resolveAddress(spec);
    this.name =
      spec.name ??
      `Sensor ${bytesToHex(this.address.subarray(4)).toUpperCase()}`;
    this.getRandom = createRandom(getDataView(this.address).getUint32(2));
    this.firmware = family.createFirmware(this);
  }

  get isPowered(): boolean {
    return this.spec.isPowered && this.hasBattery;
  }

  /** A sensor serves one phone at a time. Meanwhile others hear non-connectable adverts. */
  get isConnectable(): boolean {
    return !this.spec.isBusy && !this.isConnected;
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
    this.logDueRecords();
    this.isConnected = !this.consumeFault("failedConnectCount");
    return this.isConnected;
  }

  handleDisconnect(): void {
    this.isConnected = false;
  }

  /** Returns true, and decrements the counter, while the fault has occurrences left. */
  consumeFault(fault: CountedFault): boolean {
    if (this.spec.faults[fault] <= 0) return false;
    this.spec.faults[fault]--;
    return true;
  }

  /**
   * Fails the running test because the app sent a forbidden command. The error is thrown from a timer:
   * thrown from a handler, it would become an ATT error that the app could catch.
   */
  failOnCommand(command: Uint8Array, description: string): void {
    setTimeout(() => {
      throw new Error(
        `Forbidden command for family=${this.spec.family}: ${description}, bytes=${bytesToHex(command)}`,
      );
    });
  }

  /** Switches the radio only. `removeBattery` also stops the clock and the log. */
  setPower(isPowered: boolean): void {
    this.spec.isPowered = isPowered;
    this.world.emitChange();
  }

  interruptPower(): void {
    this.setPower(false);
    setTimeout(() => this.setPower(true), POWER_FAULT_DURATION_MS);
  }

  override removeBattery(): void {
    super.removeBattery();
    this.world.emitChange();
  }

  override insertBattery(): void {
    super.insertBattery();
    this.world.emitChange();
  }

  getBatteryMillivolts(): number {
    return 2200 + 8 * this.spec.batteryPct;
  }
}
