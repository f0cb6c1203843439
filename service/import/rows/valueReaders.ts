import { memoizeParser } from "@/service/import/cells/memoizeParser";
import {
  parseHumidity,
  parseTemperature,
  type CellValue,
} from "@/service/import/cells/numberCell";
import { isTemperatureLabel } from "@/service/import/layout/rowLabels";
import type { ChannelColumns } from "@/types/import/logPreview.types";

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
