import { parseClockCell } from "@/service/import/cells/clockText";
import { isLabel } from "@/service/import/cells/labelCell";
import { isNumberCell } from "@/service/import/cells/numberCell";
import type { DeviceCandidate } from "@/types/import/logPreview.types";
import type { Column } from "./findTables";
import { identifiesProbe } from "./quantityColumns";
import { hasDate } from "./rowKinds";
import { findColumnUnits } from "./unitHints";
import {
  CALENDAR_WORDS,
  DEVICE_COLUMN_NAME,
  DURATION_WORDS,
  HUMIDITY_WORDS,
  NON_DEVICE_NUMBER_WORDS,
  NON_READING_WORDS,
  STATUS_WORDS,
  TEMPERATURE_WORDS,
  TIME_WORDS,
  UNIT_COLUMN_WORDS,
} from "./vocabulary";

/** A negative or fractional number, or a percentage. A short unit may follow. */
const MEASUREMENT_PATTERN = /^(-\d+([.,]\d+)?|\d+[.,]\d+|\d+ ?%)\D{0,6}$/;
const INTEGER_PATTERN = /^\d+$/;
/** Ids that look like a measurement must repeat this often. */
const MIN_MEASUREMENT_GROUP_SIZE = 20;
/** A name may be repeated after this many rows, as at the top of a page. */
const MIN_PAGE_ROW_COUNT = 20;
const QUANTITY_WORDS = [
  TEMPERATURE_WORDS,
  HUMIDITY_WORDS,
  NON_READING_WORDS,
  NON_DEVICE_NUMBER_WORDS,
  DURATION_WORDS,
];

/** A "unit" that holds numbers is an appliance. */
function namesQuantity(column: Column): boolean {
  const { words, headerCells } = column;
  if (UNIT_COLUMN_WORDS.test(words) || identifiesProbe(column)) return false;
  return (
    findColumnUnits(headerCells).length > 0 ||
    QUANTITY_WORDS.some((pattern) => pattern.test(words))
  );
}

function createCandidate(column: Column): DeviceCandidate | null {
  const { index, headerCells, words, samples } = column;
  const cells = samples.filter(isLabel);
  const [firstCell = ""] = cells;
  const resemblesDate = hasDate([firstCell]);
  const isTime =
    CALENDAR_WORDS.test(words) ||
    parseClockCell(firstCell) ||
    (resemblesDate && (firstCell.includes(":") || TIME_WORDS.test(words)));
  const resemblesMeasurement = cells.some((cell) =>
    MEASUREMENT_PATTERN.test(cell),
  );
  const isNumeric =
    resemblesMeasurement || cells.every((cell) => INTEGER_PATTERN.test(cell));
  if (isTime || (isNumeric && namesQuantity(column))) return null;
  const hasDeviceName = DEVICE_COLUMN_NAME.test(words);
  const mayBeMeasurement = resemblesMeasurement && !hasDeviceName;
  return {
    index,
    name: headerCells.join(" ") || String(index + 1),
    isStatus: STATUS_WORDS.test(words) || resemblesDate,
    hasDeviceName,
    isUnnamed: headerCells.length === 0,
    hasSpotValues:
      mayBeMeasurement && !isLabel(samples[0]) && cells.every(isNumberCell),
    minGroupSize: mayBeMeasurement ? MIN_MEASUREMENT_GROUP_SIZE : 2,
  };
}

/** Returns the columns that could name devices: those that hold neither a time nor a measurement. */
export function findDeviceCandidates(columns: Column[]): DeviceCandidate[] {
  return columns.flatMap((column) => createCandidate(column) ?? []);
}

/** True when each name stands only at the start of its rows, and so also applies to the empty cells below it. */
export function holdsHeadings(samples: string[]): boolean {
  const labels = samples.filter(isLabel);
  return (
    labels.length <= samples.length / 2 &&
    labels.length <=
      Math.max(new Set(labels).size, samples.length / MIN_PAGE_ROW_COUNT)
  );
}
