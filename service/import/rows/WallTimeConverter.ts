import { MINUTE_SECONDS } from "@/constants/time";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { OffsetChange } from "./zoneOffsets";

/** Steps that differ by no more than this count as the same logging interval. */
const JITTER_SECONDS = MINUTE_SECONDS;

/** Converts one device's wall times to UTC. It needs them in file order to tell the passes of a repeated hour apart. */
export class WallTimeConverter {
  private previousTime = NaN;
  private previousOffset = NaN;
  private previousStep = NaN;
  private hasIgnoredClockChange = false;
  private isWithinRepeatedHour = false;

  /** `direction` is 1 for a file that starts with its oldest row, otherwise -1. */
  constructor(
    private readonly getOffsetChange: (wallTime: number) => OffsetChange,
    private readonly direction: number,
  ) {}

  /** True when the rows do not follow the zone's clock change, or could all belong to either pass of its repeated hour. */
  get isZoneDoubtful(): boolean {
    return this.hasIgnoredClockChange || this.isWithinRepeatedHour;
  }

  /** Returns null for a wall time that the zone skips. */
  convertWallTime(wallTime: number): UnixSeconds | null {
    const { offsetBefore, offsetAfter, changeTime } =
      this.getOffsetChange(wallTime);
    const timeBefore = wallTime - offsetBefore;
    const timeAfter = wallTime - offsetAfter;
    const isValidBefore = timeBefore < changeTime;
    const isValidAfter = timeAfter >= changeTime;
    if (!isValidBefore && !isValidAfter) return null;

    const isRepeated = isValidBefore && isValidAfter;
    let time = isValidBefore ? timeBefore : timeAfter;
    if (isRepeated) time = this.choosePass(timeBefore, timeAfter);
    this.recordTime(time, wallTime - time, isRepeated);
    return time;
  }

  /** The file's second pass starts where its times step back, or where only that pass keeps the interval. */
  private choosePass(earlier: UnixSeconds, later: UnixSeconds): UnixSeconds {
    const [first, second] =
      this.direction > 0 ? [earlier, later] : [later, earlier];
    const isStepBack =
      (first - this.previousTime) * this.direction < -JITTER_SECONDS;
    return isStepBack || this.isRegularStep(second - this.previousTime)
      ? second
      : first;
  }

  private isRegularStep(step: number): boolean {
    return Math.abs(step - this.previousStep) <= JITTER_SECONDS;
  }

  private recordTime(time: UnixSeconds, offset: number, isRepeated: boolean) {
    const step = time - this.previousTime;
    const offsetStep = offset - this.previousOffset;
    if (Number.isNaN(step)) this.isWithinRepeatedHour = isRepeated;
    else if (!isRepeated || offsetStep !== 0) this.isWithinRepeatedHour = false;
    if (offsetStep !== 0 && this.isRegularStep(step + offsetStep))
      this.hasIgnoredClockChange = true;
    if (step !== 0) this.previousStep = step;
    this.previousTime = time;
    this.previousOffset = offset;
  }
}
