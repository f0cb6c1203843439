import type { LogRow, PowerLossEffect, SensorSpec } from "./scenario";

/** A stopping clock continues this long after its newest record. */
const RESUME_DELAY_SECONDS = 5;

/** Returns the values of a log row at a true time. */
export type Climate = (
  trueTime: number,
) => [number | null, number | null, ...number[]];

interface LoggedRecord {
  trueTime: number;
  row: LogRow;
}

/**
 * A sensor's clock, log memory and battery. The oscillator counts ticks of nominally one second,
 * and the clock shows ticks plus `clockOffsetS`. Firmware without a clock derives ages from it.
 */
export class DataLogger {
  /** Every record ever logged, including those that were overwritten or erased. */
  readonly loggedRecords: LoggedRecord[];
  /** The records logged since the log was last erased. */
  lifetimeRecordCount: number;
  hasBattery = true;
  /** Without a climate, the sensor logs the spec's `temperatureC` and `humidity`. */
  climate?: Climate;
  private readonly createdAt: number;
  private powerUpTick: number;
  private lastLoggedTick: number;

  constructor(
    /** Mutable: tests change readings, the clock and faults through it. */
    readonly spec: SensorSpec,
    readonly powerLoss: PowerLossEffect,
    private readonly getTrueTime: () => number,
  ) {
    this.createdAt = Math.floor(getTrueTime());
    this.lifetimeRecordCount = spec.log.length;
    this.loggedRecords = spec.log.map((row) => ({
      trueTime: row[0] - spec.clockOffsetS,
      row,
    }));
    // The scenario's log began at power-up, and logging continues in phase with it.
    const [oldest, newest] = [this.loggedRecords[0], this.loggedRecords.at(-1)];
    this.powerUpTick = oldest
      ? oldest.trueTime - (this.getLogIntervalS() ?? 0)
      : this.createdAt;
    const newestAge = newest ? this.createdAt - newest.trueTime : 0;
    this.lastLoggedTick =
      this.createdAt - (newestAge % (spec.logIntervalS ?? 1));
  }

  readClock(): number {
    return this.readTick() + this.spec.clockOffsetS;
  }

  /** Sets the clock, as another app would. Logging keeps its phase. */
  setClock(time: number): void {
    this.logDueRecords();
    this.spec.clockOffsetS = time - this.readTick();
  }

  getUptimeS(): number {
    return this.readTick() - this.powerUpTick;
  }

  /** Returns the rows in memory now, oldest first. The array is live: copy it to keep it. */
  readLog(): LogRow[] {
    this.logDueRecords();
    return this.spec.log;
  }

  /** Returns the records in memory now, with their true times. */
  listRetainedRecords(): LoggedRecord[] {
    const retainedCount = this.readLog().length;
    return this.loggedRecords.slice(this.loggedRecords.length - retainedCount);
  }

  /** Returns `logIntervalS`, or else the last step of the scenario's log. */
  getLogIntervalS(): number | undefined {
    const [previous, newest] = this.spec.log.slice(-2);
    return this.spec.logIntervalS ?? (newest && newest[0] - previous[0]);
  }

  /** The next record is logged one new interval from now. */
  setLogInterval(intervalS: number): void {
    this.logDueRecords();
    this.spec.logIntervalS = intervalS;
    this.lastLoggedTick = this.readTick();
  }

  appendRecord(
    row: LogRow,
    trueTime = this.convertTickToTrueTime(row[0] - this.spec.clockOffsetS),
  ): void {
    const { log, logCapacity, fullLog } = this.spec;
    if (log.length >= logCapacity && fullLog === "stops") return;
    log.push(row);
    this.loggedRecords.push({ trueTime, row });
    this.lifetimeRecordCount++;
    if (log.length > logCapacity) log.shift();
  }

  eraseLog(): void {
    this.readLog().length = 0;
    this.lifetimeRecordCount = 0;
  }

  removeBattery(): void {
    this.logDueRecords();
    this.hasBattery = false;
  }

  insertBattery(): void {
    this.restartFirmware();
    this.hasBattery = true;
  }

  /** Has the effect that `powerLoss` names. */
  restartFirmware(): void {
    if (this.powerLoss === "logErased") this.eraseLog();
    const newestRow = this.readLog().at(-1);
    this.setClock(
      this.powerLoss === "clockStops" && newestRow
        ? newestRow[0] + RESUME_DELAY_SECONDS
        : 0,
    );
    this.powerUpTick = this.lastLoggedTick = this.readTick();
  }

  /** Logging is lazy, so that tests can skip weeks without timers. */
  logDueRecords(): void {
    const { spec, climate } = this;
    if (!this.hasBattery || !spec.logIntervalS) return;
    const nowTick = this.readTick();
    while (this.lastLoggedTick + spec.logIntervalS <= nowTick) {
      this.lastLoggedTick += spec.logIntervalS;
      const trueTime = this.convertTickToTrueTime(this.lastLoggedTick);
      const values = climate?.(trueTime) ?? [spec.temperatureC, spec.humidity];
      [spec.temperatureC, spec.humidity] = values;
      this.appendRecord(
        [this.lastLoggedTick + spec.clockOffsetS, ...values],
        trueTime,
      );
    }
  }

  private getTicksPerSecond(): number {
    return 1 + this.spec.clockDriftPpm / 1e6;
  }

  private readTick(): number {
    const elapsedS = this.getTrueTime() - this.createdAt;
    return this.createdAt + Math.floor(elapsedS * this.getTicksPerSecond());
  }

  private convertTickToTrueTime(tick: number): number {
    const tickCount = tick - this.createdAt;
    return this.createdAt + Math.round(tickCount / this.getTicksPerSecond());
  }
}
