import { isLabel } from "@/service/import/cells/labelCell";
import { memoizeParser } from "@/service/import/cells/memoizeParser";
import {
  hasTemperatureUnit,
  isNumberCell,
  parseHumidity,
  parseNumberCell,
  parseTemperature,
  type CellValue,
} from "@/service/import/cells/numberCell";
import { ROUNDING_TOLERANCE } from "@/service/import/layout/rangeColumns";
import { isTemperatureLabel } from "@/service/import/layout/rowLabels";
import type { ChannelColumns } from "@/types/import/logPreview.types";
import type { Hundredths, Measurement } from "@/types/sensor/measurement.types";

const MAX_CACHED_VALUES = 10_000;

/** Values repeat often, so each distinct text is parsed once. */
export function createValueReaders({
  temperatureIndex,
  humidityIndex,
  unitIndex,
  quantityIndex,
  unit,
}: ChannelColumns) {
  const parseTemperatureCell = memoizeParser(
    (cell) => parseTemperature(cell, unit),
    MAX_CACHED_VALUES,
  );
  const parseHumidityCell = memoizeParser(parseHumidity, MAX_CACHED_VALUES);
  const allowsTemperature = memoizeParser(
    (label) => isTemperatureLabel(label, unitIndex !== null),
    MAX_CACHED_VALUES,
  );
  const namesTemperature = memoizeParser(
    (label) => isTemperatureLabel(label, false),
    MAX_CACHED_VALUES,
  );
  const isTemperatureUnit = memoizeParser(
    (unitText) => hasTemperatureUnit(`0${unitText}`),
    MAX_CACHED_VALUES,
  );
  const isUnitlessNumber = memoizeParser(
    (cell) => parseNumberCell(cell)?.unit === null,
    MAX_CACHED_VALUES,
  );
  const getUnitText = (cells: string[]) =>
    unitIndex === null ? "" : (cells[unitIndex] ?? "");
  function holdsOtherQuantity(cells: string[]): boolean {
    if (quantityIndex === null) return false;
    const label = cells[quantityIndex] ?? "";
    if (namesTemperature(label)) return false;
    if (!allowsTemperature(label)) return true;
    // A failed reading, such as "unavailable", may have no unit.
    return (
      !isTemperatureUnit(getUnitText(cells)) &&
      isUnitlessNumber(cells[temperatureIndex] ?? "")
    );
  }
  return {
    /** Takes the result of `readTemperature`. Returns null for a reading, and for a row of another quantity. */
    classifyMissingValue(
      cells: string[],
      temperature: CellValue,
    ): "empty" | "failed" | null {
      if (typeof temperature === "number" || holdsOtherQuantity(cells))
        return null;
      const cell = cells[temperatureIndex] ?? "";
      if (!isLabel(cell)) return "empty";
      return temperature === "impossibleValue" || !isNumberCell(cell)
        ? "failed"
        : null;
    },
    readTemperature(cells: string[]): CellValue {
      if (holdsOtherQuantity(cells)) return "noReading";
      return parseTemperatureCell(
        (cells[temperatureIndex] ?? "") + getUnitText(cells),
      );
    },
    readHumidity: (cells: string[]): CellValue =>
      humidityIndex === null
        ? "noReading"
        : parseHumidityCell(cells[humidityIndex] ?? ""),
  };
}

/** Returns null for a channel without ranges. With `allowsPlainRows`, the reader returns null for a row that is one reading. */
export function createHighReader(
  columns: ChannelColumns,
  allowsPlainRows: boolean,
) {
  if (!columns.highIndexes) return null;
  const { readTemperature, readHumidity, classifyMissingValue } =
    createValueReaders({
      ...columns,
      ...columns.highIndexes,
    });
  return (
    cells: string[],
    lowTemperature: Hundredths,
  ): Measurement | "impossibleValue" | null => {
    const temperature = readTemperature(cells);
    const humidity = readHumidity(cells);
    if (typeof temperature !== "number")
      return !allowsPlainRows ||
        classifyMissingValue(cells, temperature) === "failed"
        ? "impossibleValue"
        : null;
    if (temperature < lowTemperature - ROUNDING_TOLERANCE)
      return "impossibleValue";
    return {
      temperature: Math.max(temperature, lowTemperature),
      humidity: typeof humidity === "number" ? humidity : null,
    };
  };
}
