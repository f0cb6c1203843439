import { fromUnixTime } from "date-fns/fromUnixTime";
import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { floorTime } from "@/utils/time/timeSpan";

/** Time zones change their offset only at multiples of this. */
const OFFSET_STEP_SECONDS = 15 * MINUTE_SECONDS;

/** The "UTC" keeps a spreadsheet from reading "+02:00" as a formula or a duration. */
export function formatUtcOffset(offsetSeconds: number): string {
  const [, clockText] = fromUnixTime(Math.abs(offsetSeconds))
    .toISOString()
    .split("T");
  return `UTC${offsetSeconds < 0 ? "-" : "+"}${clockText.slice(0, "hh:mm".length)}`;
}

/**
 * Returns a formatter for ISO 8601 in UTC or, given `offsetDelimiter`, for two cells: the local time and its
 * offset. It is built for ascending timestamps: the date and the offset are cached instead of using a `Date` per row.
 */
export function createTimestampFormatter(
  offsetDelimiter: string | null,
): (timestamp: UnixSeconds) => string {
  const isLocal = offsetDelimiter !== null;
  const twoDigitTexts = Array.from({ length: 60 }, (_value, index) =>
    String(index).padStart(2, "0"),
  );
  const minuteTexts = twoDigitTexts
    .slice(0, 24)
    .flatMap((hour) => twoDigitTexts.map((minute) => `${hour}:${minute}:`));
  let secondTexts = twoDigitTexts.map((second) => `${second}Z`);
  let offsetSeconds = isLocal ? NaN : 0;
  let offsetStepStart = NaN;
  let dayStart = NaN;
  let dateText = "";

  function updateOffset(timestamp: UnixSeconds) {
    const date = fromUnixTime(timestamp);
    const currentOffsetSeconds = -date.getTimezoneOffset() * MINUTE_SECONDS;
    offsetStepStart = timestamp - (timestamp % OFFSET_STEP_SECONDS);
    if (currentOffsetSeconds === offsetSeconds) return;
    offsetSeconds = currentOffsetSeconds;
    const offsetText = offsetDelimiter + formatUtcOffset(offsetSeconds);
    secondTexts = twoDigitTexts.map((second) => second + offsetText);
  }

  return (timestamp) => {
    if (
      isLocal &&
      timestamp - (timestamp % OFFSET_STEP_SECONDS) !== offsetStepStart
    )
      updateOffset(timestamp);
    const time = timestamp + offsetSeconds;
    const secondOfDay = time - floorTime(time, DAY_SECONDS);
    if (time - secondOfDay !== dayStart) {
      dayStart = time - secondOfDay;
      const [isoDate] = fromUnixTime(dayStart).toISOString().split("T");
      dateText = isoDate + (isLocal ? " " : "T");
    }
    const second = secondOfDay % MINUTE_SECONDS;
    return (
      dateText +
      minuteTexts[(secondOfDay - second) / MINUTE_SECONDS] +
      secondTexts[second]
    );
  };
}
