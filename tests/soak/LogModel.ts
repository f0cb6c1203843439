import { skipTime } from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

const YEAR_SECONDS = 365 * 86_400;

/** Writes a simulated sensor's log and keeps the true time of each record. Values are unique per record. */
export class LogModel {
  expectedRecords = [];

  constructor(device, periodSeconds) {
    this.device = device;
    this.periodSeconds = periodSeconds;
    this.clockRun = { isDatable: true };
  }

  appendRecords(recordCount, { isFutureDated = false } = {}) {
    for (let count = 0; count < recordCount; count++) {
      // Logging keeps its period, however long the downloads in between took.
      const trueTime =
        (Math.floor(getCurrentTime() / this.periodSeconds) + 1) *
        this.periodSeconds;
      skipTime(trueTime - getCurrentTime());
      const index = this.expectedRecords.length;
      const temperature = (index % 200) * 25 - 2500;
      const humidity = Math.floor(index / 200) * 25 + 3000;
      const sensorTime = isFutureDated
        ? trueTime + 5 * YEAR_SECONDS
        : this.device.readClock();
      this.device.appendRecord([sensorTime, temperature / 100, humidity / 100]);
      this.expectedRecords.push({
        trueTime,
        temperature,
        humidity,
        clockRun: isFutureDated ? { isDatable: false } : this.clockRun,
      });
    }
  }

  /** Logs the records that fell due while time passed. */
  appendOverdueRecords() {
    const lastTime = this.expectedRecords.at(-1)?.trueTime;
    if (lastTime === undefined) return;
    const elapsedSeconds = getCurrentTime() - lastTime;
    const overdueCount = Math.floor(elapsedSeconds / this.periodSeconds);
    skipTime(-elapsedSeconds);
    this.appendRecords(overdueCount);
    skipTime(elapsedSeconds - overdueCount * this.periodSeconds);
  }

  /** Records under a wrong clock become datable only if a download reads that clock. */
  jumpClock(sensorTime) {
    this.device.setClock(sensorTime);
    this.clockRun = { isDatable: false };
  }

  markClockObserved() {
    this.clockRun.isDatable = true;
  }
}
