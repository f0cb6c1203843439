import type { Peripheral } from "./peripheral.types";
import type { Scenario } from "./scenario";
import { SimulatedSensor } from "./SimulatedSensor";
import { createStaticBeacon } from "./staticBeacon";

/** What all simulated phones share: the true time and the devices. */
export class World {
  readonly sensors: SimulatedSensor[];
  readonly peripherals: Peripheral[];
  /** `Date` is the clock of the phone in use. This is how far it is ahead of the true time. */
  phoneClockOffsetS: number;
  /** Increases on every change of a phone's state or of a sensor's power. */
  revision = 0;
  private readonly changeListeners = new Set<() => void>();

  constructor({ phoneClockOffsetS, sensors, adverts }: Scenario) {
    this.phoneClockOffsetS = phoneClockOffsetS;
    this.sensors = sensors.map((spec) => new SimulatedSensor(spec, this));
    this.peripherals = [...this.sensors, ...adverts.map(createStaticBeacon)];
  }

  /** Returns Unix seconds, with their fraction. */
  getTrueTime(): number {
    return Date.now() / 1000 - this.phoneClockOffsetS;
  }

  addChangeListener(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => void this.changeListeners.delete(listener);
  }

  emitChange(): void {
    this.revision++;
    for (const listener of [...this.changeListeners]) listener();
  }
}
