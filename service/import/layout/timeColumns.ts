import { least, sort } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { isClockCell } from "@/service/import/cells/clockText";
import type { TimeColumns, TimeFormat } from "@/types/import/logPreview.types";
import type { Column } from "./findTables";
import { probeTimeCell, TIME_FORMATS } from "./rowKinds";
import {
  DURATION_WORDS,
  EPOCH_WORDS,
  TIME_WORDS,
  UTC_WORDS,
  ZONE_WORDS,
} from "./vocabulary";

interface Candidate extends Omit<TimeColumns, "offsetIndex"> {
  /** A column that never changes is something like the date of the download. */
  isConstant: boolean;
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
    ? least(clockColumns, ({ index }) => Math.abs(index - column.index))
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
    isConstant: [column, clockColumn ?? column].every(
      ({ samples }) => new Set(samples).size === 1,
    ),
    hasZone:
      zoneWords.test(column.words) || typeof times[0].offset === "number",
  };
}

/** Prefers a time that changes, then one with a zone, then text to a number, then the leftmost. */
export function findTimeColumns(allColumns: Column[]): TimeColumns | null {
  const columns = allColumns.filter(({ words }) => !DURATION_WORDS.test(words));
  const clockColumns = columns.filter((column) =>
    matchesMostSamples(column, isClockCell),
  );
  const candidates = sort(
    columns.flatMap((column) => createCandidate(column, clockColumns) ?? []),
    ({ isConstant }) => isConstant,
    ({ hasZone }) => !hasZone,
    ({ format }) => format !== "text",
  );
  if (candidates.length === 0) return null;

  const { format, index, clockIndex } = candidates[0];
  const offsetColumn = columns.find(
    (column) =>
      !isEpochFormat(format) &&
      ZONE_WORDS.test(column.words) &&
      column.index !== index &&
      column.index !== clockIndex,
  );
  return {
    format,
    index,
    clockIndex,
    offsetIndex: offsetColumn?.index ?? null,
  };
}
