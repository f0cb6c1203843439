import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type {
  ClockObservation,
  DownloadOutcome,
} from "@/types/history/download.types";
import type { SensorClock } from "@/types/sensor/family.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { storeClockObservation } from "./clockObservations";

/** Reads and sets a sensor's clock during one download, and stores each reading. */
export class ClockMonitor {
  /** Includes those of earlier, unfinished downloads. Empty for a sensor without a clock. */
  observations: ClockObservation[] = [];

  constructor(
    private readonly registry: SensorRegistry,
    private readonly sensorId: number,
    private readonly clock: SensorClock | undefined,
  ) {}

  /** True when the clock is or was wrong. */
  hasObservedShift(): boolean {
    return this.observations.some(({ clockShift }) => clockShift !== 0);
  }

  /** Resolves to phone time minus sensor time, or to null for a sensor without a clock. */
  async observeClock(): Promise<number | null> {
    if (!this.clock) return null;
    await this.storeObservation(await this.clock.readTime());
    return this.observations[this.observations.length - 1].offsetSeconds;
  }

  /** Sets the clock if `offsetSeconds` calls for it, and then awaits `onClockSet`. */
  async correctClock(
    offsetSeconds: number | null,
    onClockSet: () => Promise<void>,
  ): Promise<DownloadOutcome["clockStatus"]> {
    if (!this.clock || offsetSeconds === null) return "accurate";
    if (Math.abs(offsetSeconds) <= CLOCK_TOLERANCE_SECONDS) return "accurate";
    if (this.clock.isLocalTime?.(offsetSeconds)) return "localTime";

    await this.observeClock();
    // Stored in advance, because the write can succeed without being confirmed.
    await this.storeObservation(getCurrentTime());
    await this.clock.writeTime(getCurrentTime());
    await this.observeClock();
    await onClockSet();
    return this.observations.at(-1)?.clockShift === 0 ? "set" : "notSet";
  }

  private async storeObservation(sensorTime: UnixSeconds): Promise<void> {
    this.observations = await storeClockObservation(
      this.registry,
      this.sensorId,
      sensorTime,
    );
  }
}
