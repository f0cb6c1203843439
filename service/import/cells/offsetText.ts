import { HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";

const OFFSET_PATTERN =
  /^(?:UTC|GMT)? ?([+\u2212-]) ?(0?\d|1[0-4])(?::?([0-5]\d))?$/;

/** Abbreviations with several meanings, such as CST, IST and BST, are left out. */
const ABBREVIATION_HOURS: Partial<Record<string, number>> = {
  Z: 0,
  UTC: 0,
  GMT: 0,
  WET: 0,
  WEST: 1,
  CET: 1,
  CEST: 2,
  MEZ: 1,
  MESZ: 2,
  EET: 2,
  EEST: 3,
  EST: -5,
  EDT: -4,
  MST: -7,
  MDT: -6,
  PST: -8,
  PDT: -7,
};

/** Parses "+02:00", "GMT-0700", "Z" or "CEST" to seconds east of UTC. */
export function parseOffset(text: string): number | null {
  const normalized = text.trim().toUpperCase();
  const abbreviationHours = ABBREVIATION_HOURS[normalized];
  if (abbreviationHours !== undefined) return abbreviationHours * HOUR_SECONDS;
  const match = OFFSET_PATTERN.exec(normalized);
  if (!match) return null;
  const [, sign, hours, minutes = "0"] = match;
  const seconds =
    Number(hours) * HOUR_SECONDS + Number(minutes) * MINUTE_SECONDS;
  return sign === "+" ? seconds : 0 - seconds;
}
