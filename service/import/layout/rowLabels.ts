// Some tables state a value's unit or quantity in each row, and not in the header.
import {
  isNumberCell,
  parseNumberCell,
} from "@/service/import/cells/numberCell";
import type { Column } from "./findTables";
import { findColumnUnits } from "./unitHints";
import {
  DERIVED_WORDS,
  HUMIDITY_WORDS,
  NON_READING_WORDS,
  normalizeWords,
  QUANTITY_COLUMN_NAME,
  TEMPERATURE_WORDS,
  UNIT_COLUMN_WORDS,
} from "./vocabulary";

/** As in "sensor.temperature_humidity_sensor_battery". */
const PRODUCT_NAME_PATTERN = /\btemp\S* (and )?hum\S*/;

/** Returns the unit that each sample of a unit column states, or null for another text. */
export function listSampleUnits({ samples }: Column) {
  return samples.map((cell) =>
    isNumberCell(cell) ? null : (parseNumberCell(`0${cell}`)?.unit ?? null),
  );
}

/** Returns the column that states the unit of `column` in each row. */
export function findUnitColumn(
  column: Column,
  columns: Column[],
): Column | undefined {
  const unitColumns = columns.filter(({ words }) =>
    UNIT_COLUMN_WORDS.test(words),
  );
  const [first] = unitColumns;
  if (unitColumns.length > 1) {
    const followsValue = columns.some(
      ({ index, samples }) =>
        index === first.index - 1 && samples.some(isNumberCell),
    );
    const unitIndex = column.index + (followsValue ? 1 : -1);
    return unitColumns.find(({ index }) => index === unitIndex);
  }
  return unitColumns.find(
    ({ index }) =>
      Math.abs(index - column.index) === 1 ||
      findColumnUnits(column.headerCells).length === 0,
  );
}

/** Returns the column that says what a column named like "Value" holds in each row. */
export function findQuantityColumn(columns: Column[]): Column | undefined {
  const namesQuantity = (cell: string) =>
    [TEMPERATURE_WORDS, DERIVED_WORDS].some((words) =>
      words.test(normalizeWords(cell)),
    );
  return (
    columns.find(({ words }) => QUANTITY_COLUMN_NAME.test(words)) ??
    columns.find(({ samples }) => samples.some(namesQuantity))
  );
}

/** `hasUnit` is true when the row states a unit too, which rules out all but the derived quantities. */
export function isTemperatureLabel(label: string, hasUnit: boolean): boolean {
  const words = normalizeWords(label).replace(PRODUCT_NAME_PATTERN, "");
  if (hasUnit) return !DERIVED_WORDS.test(words);
  return (
    TEMPERATURE_WORDS.test(words) &&
    !HUMIDITY_WORDS.test(words) &&
    !NON_READING_WORDS.test(words)
  );
}
