import { memoizeParser } from "@/service/import/cells/memoizeParser";
import {
  isNumberCell,
  parseHumidity,
  parseTemperature,
  type CellValue,
} from "@/service/import/cells/numberCell";
import { isTemperatureLabel } from "@/service/import/layout/rowLabels";
import { isFilled } from "@/service/import/text/rowChunks";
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
  const holdsOtherQuantity = (cells: string[]) =>
    quantityIndex !== null && !isTemperatureRow(cells[quantityIndex] ?? "");
  return {
    /** Takes the result of `readTemperature`. An empty cell is no failure: its row may be an event or another channel's. */
    isFailure(cells: string[], temperature: CellValue): boolean {
      if (typeof temperature === "number" || holdsOtherQuantity(cells))
        return false;
      const cell = cells[temperatureIndex] ?? "";
      return (
        temperature === "impossibleValue" ||
        (isFilled(cell) && !isNumberCell(cell))
      );
    },
    readTemperature(cells: string[]): CellValue {
      if (holdsOtherQuantity(cells)) return "noReading";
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
  const { readTemperature, readHumidity, isFailure } = createValueReaders({
    ...columns,
    ...columns.highIndexes,
  });
  return (cells: string[]): Measurement | "impossibleValue" | null => {
    const temperature = readTemperature(cells);
    const humidity = readHumidity(cells);
    if (isFailure(cells, temperature)) return "impossibleValue";
    if (typeof temperature !== "number") return null;
    return {
      temperature,
      humidity: typeof humidity === "number" ? humidity : null,
    };
  };
}
