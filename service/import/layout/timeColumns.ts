import { least, sort } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { parseClockCell } from "@/service/import/cells/clockText";
import type { TimeColumns, TimeFormat } from "@/types/import/logPreview.types";
import { isConstantColumn, type Column } from "./findTables";
import { probeTimeCell, TIME_FORMATS } from "./rowKinds";
import {
  CLOCK_COLUMN_NAME,
  DURATION_WORDS,
  EPOCH_WORDS,
  MAXIMUM_WORDS,
  MINIMUM_WORDS,
  TIME_WORDS,
  TRANSFER_WORDS,
  UTC_WORDS,
  ZONE_WORDS,
} from "./vocabulary";

const DAY_PERIOD_CELL_PATTERN = /^[ap]\.? ?m\.?$/i;
/** A bare "+1" could be a calibration, and "WEST" or "WET" a room. */
const ZONE_CELL_PATTERN =
  /^((UTC|GMT)\b.*|[+-]\d\d:\d\d|[ECMP][SD]T|[CE]ES?T|MES?Z|BST)$/;

interface Candidate extends Pick<
  TimeColumns,
  "format" | "index" | "clockIndex"
> {
  /** A column that never changes is something like the date of the download. */
  isConstant: boolean;
  isTransferTime: boolean;
  hasZone: boolean;
}

export function isEpochFormat(format: TimeFormat): boolean {
  return format === "epochSeconds" || format === "epochMilliseconds";
}

function matchesMostSamples(
  { samples }: Column,
  isMatch: (cell: string) => unknown,
): boolean {
  return samples.filter(isMatch).length > samples.length / 2;
}

/** A number is a time only in a column that is named like one. */
function findTimeFormat(column: Column): TimeFormat | undefined {
  const isNamed =
    TIME_WORDS.test(column.words) || EPOCH_WORDS.test(column.words);
  return TIME_FORMATS.find(
    (format) =>
      (format === "text" || isNamed) &&
      matchesMostSamples(column, (cell) => probeTimeCell(cell, format)),
  );
}

/** Without a colon, "14.03.26" is as likely a date, so the column's name decides. */
function isClockColumn(column: Column): boolean {
  const isNamed = CLOCK_COLUMN_NAME.test(column.words);
  return matchesMostSamples(
    column,
    (cell) => (isNamed || cell.includes(":")) && parseClockCell(cell),
  );
}

/** A daily summary has the times of its extremes, and none of the row. */
function findClockColumns(columns: Column[]): Column[] {
  const clockColumns = columns.filter(isClockColumn);
  const isSummary = clockColumns.some(({ words }) => MAXIMUM_WORDS.test(words));
  return clockColumns.filter(
    ({ words }) =>
      !isSummary || !(MAXIMUM_WORDS.test(words) || MINIMUM_WORDS.test(words)),
  );
}

function createCandidate(
  column: Column,
  clockColumns: Column[],
): Candidate | null {
  const format = findTimeFormat(column);
  if (!format) return null;
  const times = column.samples.flatMap(
    (cell) => probeTimeCell(cell, format) ?? [],
  );
  const isAlwaysMidnight = times.every(
    ({ wallTime }) => wallTime % DAY_SECONDS === 0,
  );
  const clockColumn = isAlwaysMidnight
    ? least(
        clockColumns.filter((other) => other !== column),
        ({ index }) => Math.abs(index - column.index),
      )
    : undefined;
  const isDateOnly =
    isAlwaysMidnight &&
    !isEpochFormat(format) &&
    !column.samples.some((cell) => cell.includes(":"));
  if (isDateOnly && !clockColumn) return null;

  const zoneWords = isEpochFormat(format) ? EPOCH_WORDS : UTC_WORDS;
  return {
    format,
    index: column.index,
    clockIndex: clockColumn?.index ?? null,
    isConstant: [column, clockColumn ?? column].every(isConstantColumn),
    isTransferTime: TRANSFER_WORDS.test(column.words),
    hasZone:
      zoneWords.test(column.words) || typeof times[0].offset === "number",
  };
}

/** Prefers a time that changes, then that of the reading, then one with a zone, then text to a number, then the leftmost. */
export function findTimeColumns(allColumns: Column[]): TimeColumns | null {
  const columns = allColumns.filter(({ words }) => !DURATION_WORDS.test(words));
  const clockColumns = findClockColumns(columns);
  const candidates = sort(
    columns.flatMap((column) => createCandidate(column, clockColumns) ?? []),
    ({ isConstant }) => isConstant,
    ({ isTransferTime }) => isTransferTime,
    ({ hasZone }) => !hasZone,
    ({ format }) => format !== "text",
  );
  if (candidates.length === 0) return null;

  const { format, index, clockIndex } = candidates[0];
  const otherColumns = columns.filter(
    (column) =>
      !isEpochFormat(format) &&
      column.index !== index &&
      column.index !== clockIndex,
  );
  const findColumnOf = (pattern: RegExp) =>
    otherColumns.find((column) =>
      matchesMostSamples(column, (cell) => pattern.test(cell)),
    );
  // Beside a time that is named UTC, a zone says only where the logger was.
  const offsetColumn = candidates[0].hasZone
    ? undefined
    : (findColumnOf(ZONE_CELL_PATTERN) ??
      otherColumns.find(({ words }) => ZONE_WORDS.test(words)));
  return {
    format,
    index,
    clockIndex,
    dayPeriodIndex: findColumnOf(DAY_PERIOD_CELL_PATTERN)?.index ?? null,
    offsetIndex: offsetColumn?.index ?? null,
  };
}
