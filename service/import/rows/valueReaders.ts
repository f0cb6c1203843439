import { memoizeParser } from "@/service/import/cells/memoizeParser";
import {
  parseHumidity,
  parseTemperature,
  type CellValue,
} from "@/service/import/cells/numberCell";
import { isTemperatureLabel } from "@/service/import/layout/rowLabels";
import type { ChannelColumns } from "@/types/import/logPreview.types";
import type { Measurement } from "@/types/sensor/measurement.types";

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
  const isTemperatureRow = memoizeParser(
    (label) => isTemperatureLabel(label, unitIndex !== null),
    MAX_CACHED_VALUES,
  );
  return {
    readTemperature(cells: string[]): CellValue {
      if (
        quantityIndex !== null &&
        !isTemperatureRow(cells[quantityIndex] ?? "")
      )
        return "noReading";
      const unitText = unitIndex === null ? "" : (cells[unitIndex] ?? "");
      return parseTemperatureCell((cells[temperatureIndex] ?? "") + unitText);
    },
    readHumidity: (cells: string[]): CellValue =>
      humidityIndex === null
        ? "noReading"
        : parseHumidityCell(cells[humidityIndex] ?? ""),
  };
}

/** Returns null for a channel without ranges. The reader returns null for a row that is one reading. */
export function createHighReader(columns: ChannelColumns) {
  if (!columns.highIndexes) return null;
  const { readTemperature, readHumidity } = createValueReaders({
    ...columns,
    ...columns.highIndexes,
  });
  return (cells: string[]): Measurement | null => {
    const temperature = readTemperature(cells);
    const humidity = readHumidity(cells);
    if (typeof temperature !== "number") return null;
    return {
      temperature,
      humidity: typeof humidity === "number" ? humidity : null,
    };
  };
}
