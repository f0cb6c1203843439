import { DAY_SECONDS } from "@/constants/time";
import { parseOffset } from "@/service/import/cells/offsetText";
import {
  createOffsetLookup,
  isZoneName,
} from "@/service/import/rows/zoneOffsets";
import type { LogTimeZone } from "@/types/import/logFile.types";
import type { TimeColumns } from "@/types/import/logPreview.types";
import type { Table } from "./findTables";
import { containsWords } from "./rowKinds";
import { isEpochFormat } from "./timeColumns";
import { EPOCH_WORDS, UTC_WORDS, ZONE_WORDS } from "./vocabulary";

const PHONE_ZONE: LogTimeZone = { kind: "phone" };
const HALF_YEAR_SECONDS = 182 * DAY_SECONDS;

const UTC_OFFSET_PATTERN =
  /\b(?:UTC|GMT)(?: ?[+\u2212-] ?\d\d?(?::?\d\d)?)?(?! ?[+\u2212-]|[.:]?\d|[a-z])/i;
const ZONE_NAME_PATTERN =
  /\b(?:Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)(?:\/[\w-]+)+/;
const BARE_OFFSET_PATTERN = /(^|[\s([])(?=[+-]\d\d:?\d\d\b)/;
const BRACKETED_ABBREVIATION_PATTERN =
  /[([]([a-z]{1,3}[tz])(?:\/[a-z]+)?[)\]]/i;
/** "WET" and "WEST" are left out, because they also name rooms. */
const BARE_ABBREVIATION_PATTERN =
  /(?:\b|_)((?:[ECMPAH]|A[ECWK]|NZ)[SD]T|[CE]ES?T|MES?Z|[BIJK]ST)\b/;
const ZONE_LABEL =
  /^zone |\b(standard|daylight|eastern|central|mountain|pacific) time\b|\bus (eastern|central|mountain|pacific)\b/;

interface ZoneHint {
  timeZone: LogTimeZone;
  /** True when the user must confirm `timeZone`. */
  isDoubtful: boolean;
}

function findUtcOffset(text: string) {
  const spaced = text.replaceAll("_", " ");
  const match = UTC_OFFSET_PATTERN.exec(spaced);
  const offsetSeconds = match && parseOffset(match[0]);
  if (!match || offsetSeconds === null) return null;
  // An offset after a time belongs to that moment. One before words, as in
  // "(UTC+01:00) Berlin", names a region that may have summer time.
  const isQualified =
    /\d:\d\d/.test(spaced.slice(0, match.index)) ||
    /[a-z]/i.test(spaced.slice(match.index + match[0].length));
  const timeZone: LogTimeZone = { kind: "fixed", offsetSeconds };
  return { timeZone, offsetSeconds, isQualified };
}

/** A header's "CET" can include summer time, so it can only confirm the phone's zone. */
function isPhoneAbbreviation(abbreviation: string, time: number): boolean {
  const getOffset = createOffsetLookup(PHONE_ZONE);
  return [-1, -0.5, 0, 0.5].some(
    (halfYears) =>
      getOffset(time + halfYears * HALF_YEAR_SECONDS) ===
      parseOffset(abbreviation),
  );
}

/** Reads the zone from the time column's name, else from the rows above the data, else assumes the phone's. */
export function findZoneHint(
  { preamble, headerRows }: Table,
  { format, index, clockIndex }: TimeColumns,
  firstWallTime: number,
): ZoneHint {
  const columnName = headerRows
    .flatMap((cells) => [cells[index], cells[clockIndex ?? index]])
    .join(" ")
    .normalize("NFKC");
  if (isEpochFormat(format))
    return {
      timeZone: { kind: "fixed", offsetSeconds: 0 },
      // Some loggers count their epoch in local time.
      isDoubtful: !containsWords([columnName], EPOCH_WORDS),
    };
  const columnOffset =
    findUtcOffset(columnName) ??
    findUtcOffset(columnName.replace(BARE_OFFSET_PATTERN, "$1UTC"));
  if (columnOffset)
    return { timeZone: columnOffset.timeZone, isDoubtful: false };

  const lines = [...preamble, ...headerRows].map((cells) => cells.join(" "));
  const name = ZONE_NAME_PATTERN.exec(lines.join("\n"))?.[0];
  if (name && isZoneName(name))
    return { timeZone: { kind: "named", name }, isDoubtful: false };

  const offsets = lines.flatMap((line) => findUtcOffset(line) ?? []);
  if (offsets.length > 0)
    return {
      timeZone: offsets[0].timeZone,
      isDoubtful:
        offsets.every(({ isQualified }) => isQualified) ||
        new Set(offsets.map(({ offsetSeconds }) => offsetSeconds)).size > 1,
    };

  const abbreviation = (BRACKETED_ABBREVIATION_PATTERN.exec(columnName) ??
    BARE_ABBREVIATION_PATTERN.exec(lines.join("\n")))?.[1];
  return {
    timeZone: PHONE_ZONE,
    isDoubtful: abbreviation
      ? !isPhoneAbbreviation(abbreviation, firstWallTime)
      : [ZONE_WORDS, UTC_WORDS, ZONE_LABEL].some((words) =>
          containsWords(lines, words),
        ),
  };
}
