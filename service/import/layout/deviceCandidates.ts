import { parseClockCell } from "@/service/import/cells/clockText";
import { isLabel } from "@/service/import/cells/labelCell";
import type { DeviceCandidate } from "@/types/import/logPreview.types";
import type { Column } from "./findTables";
import { hasDate } from "./rowKinds";
import { findColumnUnits } from "./unitHints";
import {
  CALENDAR_WORDS,
  DEVICE_COLUMN_NAME,
  HUMIDITY_WORDS,
  NON_DEVICE_NUMBER_WORDS,
  NON_READING_WORDS,
  STATUS_WORDS,
  TEMPERATURE_WORDS,
  UNIT_COLUMN_WORDS,
} from "./vocabulary";

/** A percentage, or a negative or fractional number with a short unit. */
const MEASUREMENT_PATTERN = /^((-\d+([.,]\d+)?|\d+[.,]\d+)\D|\d+ ?%)\D{0,6}$/;
const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?$/;
const FRACTION_PATTERN = /^[+-]?\d+[.,]\d+$/;
/** Fractions that repeat less often are a measurement with an unknown name. */
const MIN_FRACTION_GROUP_SIZE = 20;
/** A name may be repeated after this many rows, as at the top of a page. */
const MIN_PAGE_ROW_COUNT = 20;
const QUANTITY_WORDS = [
  TEMPERATURE_WORDS,
  HUMIDITY_WORDS,
  NON_READING_WORDS,
  NON_DEVICE_NUMBER_WORDS,
];

/** A "unit" that holds numbers is an appliance. */
function namesQuantity(words: string): boolean {
  return (
    !UNIT_COLUMN_WORDS.test(words) &&
    QUANTITY_WORDS.some((pattern) => pattern.test(words))
  );
}

function createCandidate({
  index,
  headerCells,
  words,
  samples,
}: Column): DeviceCandidate | null {
  const cells = samples.filter(isLabel);
  const [firstCell = ""] = cells;
  const isTime =
    CALENDAR_WORDS.test(words) ||
    parseClockCell(firstCell) ||
    hasDate([firstCell]);
  const hasQuantityName =
    namesQuantity(words) || findColumnUnits(headerCells).length > 0;
  const isMeasurement =
    cells.some((cell) => MEASUREMENT_PATTERN.test(cell)) ||
    (hasQuantityName &&
      (cells.length === 0 || cells.some((cell) => NUMBER_PATTERN.test(cell))));
  if (isTime || isMeasurement) return null;
  const holdsFractions = cells.some((cell) => FRACTION_PATTERN.test(cell));
  return {
    index,
    name: headerCells.join(" ") || String(index + 1),
    isStatus: STATUS_WORDS.test(words),
    minGroupSize:
      holdsFractions && !DEVICE_COLUMN_NAME.test(words)
        ? MIN_FRACTION_GROUP_SIZE
        : 2,
  };
}

/** Returns the columns that could name devices: those that hold neither a time nor a measurement. */
export function findDeviceCandidates(columns: Column[]): DeviceCandidate[] {
  return columns.flatMap((column) => createCandidate(column) ?? []);
}

/** True when each name stands only at the start of its rows, and so also applies to the empty cells below it. */
export function holdsHeadings({ samples }: Column): boolean {
  const labels = samples.filter(isLabel);
  return (
    labels.length <= samples.length / 2 &&
    labels.length <=
      Math.max(new Set(labels).size, samples.length / MIN_PAGE_ROW_COUNT)
  );
}
