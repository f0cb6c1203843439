import { format } from "date-fns/format";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { floorTime } from "@/utils/time/timeSpan";

/** Time zones change their offset only at multiples of this. */
const OFFSET_STEP_SECONDS = 15 * MINUTE_SECONDS;

/**
 * Returns an ISO 8601 formatter, in UTC or in local time with its offset. It is built for
 * ascending timestamps: the date and the offset are cached instead of using a `Date` per row.
 */
export function createTimestampFormatter(
  isLocal: boolean,
): (timestamp: UnixSeconds) => string {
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
    const offsetText = format(date, "xxx");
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
      dateText = fromUnixTime(dayStart)
        .toISOString()
        .slice(0, "yyyy-mm-ddT".length);
    }
    const second = secondOfDay % MINUTE_SECONDS;
    return (
      dateText +
      minuteTexts[(secondOfDay - second) / MINUTE_SECONDS] +
      secondTexts[second]
    );
  };
}
