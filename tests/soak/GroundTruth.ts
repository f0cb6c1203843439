import { DAY_SECONDS } from "@/constants/time";
import { skipTime } from "@/tests/support/virtualTime";

const MIN_SET_CLOCK_TIME = 1e9;
const CORRUPT_STAMP_ERROR_S = 5 * 365 * DAY_SECONDS;

/** Applies a trial's events to the simulated sensor, and remembers what really happened. */
export class GroundTruth {
  /** True once something has happened that can put a record's time in doubt. */
  hasFault = false;
  hasUnconfirmedFullLog = false;
  outages = [];
  /** The clock run that the latest setting started. */
  lastSetClockRun = 0;
  /** Each period starts at an index of `sensor.loggedRecords`. */
  periods;

  constructor(world, profile, climateName) {
    this.world = world;
    this.sensor = world.sensors[0];
    this.profile = profile;
    this.hasDistinctiveValues = climateName === "varied";
    this.periods = [
      { startIndex: 0, clockRun: 0, intervalS: this.sensor.spec.logIntervalS },
    ];
  }

  getClockRun() {
    return this.periods.at(-1).clockRun;
  }

  /** False for a clock that counts from zero, and for a sensor without one. */
  isClockSet() {
    return (
      this.profile.dating === "stamps" &&
      this.sensor.readClock() > MIN_SET_CLOCK_TIME
    );
  }

  /** True when a record in the range has no stamp, or one that counts from zero. */
  hasUndatedRecord({ start, end }) {
    const records = this.sensor.loggedRecords.slice(start, end);
    return (
      this.profile.dating !== "stamps" ||
      records.some(({ row }) => row[0] <= MIN_SET_CLOCK_TIME)
    );
  }

  isCounterValid() {
    return this.profile.hasCounter && !this.hasUnconfirmedFullLog;
  }

  getClockErrorS() {
    return this.sensor.readClock() - Math.floor(this.world.getTrueTime());
  }

  computeDriftSince(trueTime) {
    const elapsedS = this.world.getTrueTime() - trueTime;
    return (Math.abs(this.sensor.spec.clockDriftPpm) * elapsedS) / 1e6;
  }

  /** Returns the indexes of the records that are in the sensor's memory now. */
  getRetainedRange() {
    const retainedCount = this.sensor.readLog().length;
    const end = this.sensor.loggedRecords.length;
    return { start: end - retainedCount, end };
  }

  /** The true time of a range is the start of its interval. */
  getRecord(index) {
    const { trueTime, row } = this.sensor.loggedRecords[index];
    const { clockRun, intervalS } = this.periods.findLast(
      ({ startIndex }) => startIndex <= index,
    );
    return {
      trueTime: this.profile.logsRanges ? trueTime - intervalS : trueTime,
      stamp: row[0],
      values: row.slice(1).join("/"),
      clockRun,
      intervalS,
    };
  }

  waitIntervals(intervalCount) {
    const { logIntervalS, logCapacity } = this.sensor.spec;
    skipTime(Math.round(intervalCount * logIntervalS));
    const isFull = this.sensor.readLog().length >= logCapacity;
    if (isFull && this.profile.isFullLogUnconfirmed)
      this.hasFault = this.hasUnconfirmedFullLog = true;
  }

  interruptBattery(seconds) {
    const newest = this.sensor.loggedRecords.at(-1);
    // A stopping clock resumes from its newest record, and so forgets a setting after it.
    const errorBeforeS = Math.max(
      this.getClockErrorS(),
      newest ? newest.row[0] - newest.trueTime : -Infinity,
    );
    this.sensor.removeBattery();
    skipTime(seconds);
    this.sensor.insertBattery();
    this.outages.push({
      endedClockRun: this.getClockRun(),
      lostSeconds: Math.max(0, errorBeforeS - this.getClockErrorS()),
    });
    this.startClockRun();
  }

  setClockError(offsetS) {
    this.sensor.setClock(Math.floor(this.world.getTrueTime()) + offsetS);
    this.startClockRun();
    this.lastSetClockRun = this.getClockRun();
  }

  eraseLog() {
    this.sensor.eraseLog();
    this.hasFault = true;
  }

  setLogInterval(intervalS) {
    if (intervalS === this.sensor.spec.logIntervalS) return;
    // A log without stamps has one interval for all its records.
    if (this.profile.dating !== "stamps") this.eraseLog();
    this.sensor.setLogInterval(intervalS);
    this.startPeriod({ intervalS });
  }

  /** Logs one record with a stamp years ahead, then a normal one. */
  logCorruptStamp() {
    this.waitIntervals(1.1);
    this.sensor.readLog().at(-1)[0] =
      Math.floor(this.world.getTrueTime()) + CORRUPT_STAMP_ERROR_S;
    this.waitIntervals(1.1);
    this.hasFault = true;
  }

  startClockRun() {
    this.startPeriod({ clockRun: this.getClockRun() + 1 });
    this.hasFault = true;
  }

  startPeriod(changes) {
    const startIndex = this.getRetainedRange().end;
    this.periods.push({ ...this.periods.at(-1), ...changes, startIndex });
  }
}
