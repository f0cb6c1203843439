import { createKbeaconFirmware } from "./firmware/kbeacon";
import { createPvvxFirmware } from "./firmware/pvvx";
import { createReferenceFirmware } from "./firmware/reference";
import { createRuuviFirmware } from "./firmware/ruuvi";
import type { Peripheral } from "./peripheral.types";
import { parseScenario, type PhoneSpec } from "./scenario";
import { SimulatedSensor } from "./SimulatedSensor";
import { createStaticBeacon } from "./staticBeacon";

const FIRMWARE_FACTORIES = {
  reference: createReferenceFirmware,
  kbeacon: createKbeaconFirmware,
  pvvx: createPvvxFirmware,
  ruuvi: createRuuviFirmware,
};

/** The simulated environment: one phone's radio state and the devices around it. */
export class Simulation {
  readonly phone: PhoneSpec;
  readonly sensors: SimulatedSensor[];
  readonly peripherals: Peripheral[];
  /** Increases on every change of the phone's state or of a sensor's power. */
  revision = 0;
  settingsOpenCount = 0;
  private readonly changeListeners = new Set<() => void>();

  constructor(scenarioInput: unknown) {
    const { phone, sensors, adverts } = parseScenario(scenarioInput);
    this.phone = phone;
    this.sensors = sensors.map(
      (spec) =>
        new SimulatedSensor(spec, FIRMWARE_FACTORIES[spec.family], () =>
          this.emitChange(),
        ),
    );
    this.peripherals = [...this.sensors, ...adverts.map(createStaticBeacon)];
  }

  readonly addChangeListener = (listener: () => void): (() => void) => {
    this.changeListeners.add(listener);
    return () => void this.changeListeners.delete(listener);
  };

  updatePhone(changes: Partial<PhoneSpec>): void {
    Object.assign(this.phone, changes);
    this.emitChange();
  }

  openSystemSettings(): void {
    this.settingsOpenCount++;
    this.emitChange();
  }

  private emitChange(): void {
    this.revision++;
    for (const listener of [...this.changeListeners]) listener();
  }
}
