import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { memoizeParser } from "./memoizeParser";
import { parseOffset } from "./offsetText";

/** Holds every minute of a day, in two offsets. */
const MAX_CACHED_CLOCKS = 4096;

const CLOCK_PATTERN =
  /^(\d\d?):([0-5]?\d)(?::([0-5]?\d)(?:[.,]\d+)?)?(?![\d:])\s*(?:(?:(a\.? ?m|vorm|dop)|(p\.? ?m|nachm|odp)|uhr|h)\b\.?\s*)?/i;
/** An offset or an abbreviation, which the zone's name may follow. */
const ZONE_PATTERN =
  /^((?:UTC|GMT)? ?[+-]\d\d?(?::?\d\d)?|UTC|Z|[A-Z]{2,4}[TZ])\b\s*(?:\(.*\)|\[.*\]|[A-Z]{3,5}$)?/;

/** "14h30" or "14.30.00". "14.30" could be decimal hours. */
const COLONLESS_CELL_PATTERN = /^\s*\d\d?(h\d\d|\.\d\d\.\d\d)\s*$/;

/** Seconds east of UTC, null when no zone is written, or "unknown" for a zone that cannot be resolved. */
export type StatedOffset = number | null | "unknown";

interface Clock {
  secondOfDay: number;
  offset: StatedOffset;
  /** The text after the time and its zone. */
  remainder: string;
}

function parseUncachedClock(text: string): Clock | null {
  const normalized = text.normalize("NFKC").trim();
  const match = CLOCK_PATTERN.exec(normalized);
  if (!match) return null;
  const [clockText, hours, minutes, seconds = "0", morning, afternoon] = match;
  let hour = Number(hours);
  if (morning && hour > 12) return null;
  if (morning && hour === 12) hour = 0;
  if (afternoon && hour < 12) hour += 12;
  const secondOfDay =
    hour * HOUR_SECONDS + Number(minutes) * MINUTE_SECONDS + Number(seconds);
  if (secondOfDay > DAY_SECONDS) return null;

  const suffix = normalized.slice(clockText.length);
  const zone = ZONE_PATTERN.exec(suffix);
  return {
    secondOfDay,
    offset: zone && (parseOffset(zone[1]) ?? "unknown"),
    remainder: suffix.slice(zone?.[0].length),
  };
}

/** Parses text that starts with a time of day. Fractions of a second are dropped. */
export const parseClock = memoizeParser(parseUncachedClock, MAX_CACHED_CLOCKS);

/** Parses a cell that holds a time of day and nothing else. */
export const parseClockCell = memoizeParser((cell) => {
  const clock = parseUncachedClock(
    COLONLESS_CELL_PATTERN.test(cell) ? cell.replace(/[h.]/g, ":") : cell,
  );
  return clock?.remainder === "" ? clock : null;
}, MAX_CACHED_CLOCKS);
