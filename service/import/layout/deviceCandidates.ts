import { parseClockCell } from "@/service/import/cells/clockText";
import type { DeviceCandidate } from "@/types/import/logPreview.types";
import type { Column } from "./findTables";
import { hasDate } from "./rowKinds";
import {
  CALENDAR_WORDS,
  HUMIDITY_WORDS,
  NON_DEVICE_NUMBER_WORDS,
  NON_READING_WORDS,
  normalizeWords,
  STATUS_WORDS,
  TEMPERATURE_WORDS,
  UNIT_COLUMN_WORDS,
} from "./vocabulary";

/** A negative or fractional number, or a percentage. A short unit may follow. */
const MEASUREMENT_PATTERN = /^(-\d+([.,]\d+)?|\d+[.,]\d+|\d+ ?%)\D{0,6}$/;
const INTEGER_PATTERN = /^\d+$/;
const QUANTITY_WORDS = [
  TEMPERATURE_WORDS,
  HUMIDITY_WORDS,
  NON_READING_WORDS,
  NON_DEVICE_NUMBER_WORDS,
];

/** A "unit" that holds whole numbers is an appliance. */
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
  // A dash stands for an empty cell.
  const cells = samples.filter((cell) => normalizeWords(cell) !== "");
  if (cells.length < samples.length / 2) return null;
  const isTime =
    CALENDAR_WORDS.test(words) ||
    parseClockCell(cells[0]) ||
    hasDate([cells[0]]);
  const isInteger = cells.every((cell) => INTEGER_PATTERN.test(cell));
  const isMeasurement =
    cells.some((cell) => MEASUREMENT_PATTERN.test(cell)) ||
    (isInteger && namesQuantity(words));
  if (isTime || isMeasurement) return null;
  return {
    index,
    name: headerCells.join(" ") || String(index + 1),
    isStatus: STATUS_WORDS.test(words),
  };
}

/** Returns the columns that could name devices: those that are mostly filled, and hold neither a time nor a measurement. */
export function findDeviceCandidates(columns: Column[]): DeviceCandidate[] {
  return columns.flatMap((column) => createCandidate(column) ?? []);
}
