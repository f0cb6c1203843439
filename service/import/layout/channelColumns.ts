import { isFilled } from "@/service/import/text/rowChunks";
import type { ChannelColumns } from "@/types/import/logPreview.types";
import type { Column } from "./findTables";
import {
  findTemperatureColumns,
  getQualifier,
  isHumidityColumn,
} from "./quantityColumns";
import { findColumnUnits, findPreambleUnits } from "./unitHints";
import {
  DEVICE_COLUMN_NAME,
  UNIT_COLUMN_NAME,
  VALUE_COLUMN_NAME,
} from "./vocabulary";

/** Pairs by name, as "Outdoor temperature" with "Outdoor humidity", and otherwise by position. */
function pairHumidities(
  temperatures: Column[],
  humidities: Column[],
): (Column | undefined)[] {
  const qualifiers = humidities.map(getQualifier);
  const pairedByName = temperatures.map(
    (column) => humidities[qualifiers.indexOf(getQualifier(column))],
  );
  const hasDistinctNames = new Set(qualifiers).size === qualifiers.length;
  if (hasDistinctNames && pairedByName.some(Boolean)) return pairedByName;
  const isPositionClear =
    temperatures.length === humidities.length ||
    temperatures.length === 1 ||
    humidities.length === 1;
  return isPositionClear ? humidities : [];
}

function isTemperatureUnitColumn({ words, samples }: Column): boolean {
  return UNIT_COLUMN_NAME.test(words) && findColumnUnits(samples).length > 0;
}

/** Returns each temperature column with its humidity and its unit, as far as the file states one. */
export function findChannelColumns(
  columns: Column[],
  preamble: string[][],
): ChannelColumns[] {
  const unitColumns = columns.filter(isTemperatureUnitColumn);
  const findUnitColumn = (column: Column) =>
    unitColumns.findLast(({ index }) => Math.abs(index - column.index) === 1);
  const named = findTemperatureColumns(columns);
  const temperatures =
    named.length > 0
      ? named
      : columns.filter(
          (column) =>
            VALUE_COLUMN_NAME.test(column.words) && findUnitColumn(column),
        );
  const humidities = pairHumidities(
    temperatures,
    columns.filter(
      (column) => !temperatures.includes(column) && isHumidityColumn(column),
    ),
  );
  const preambleUnits = findPreambleUnits(preamble);

  return temperatures.map((column, position) => {
    const columnUnits = findColumnUnits(column.headerCells);
    const units = columnUnits.length > 0 ? columnUnits : preambleUnits;
    return {
      name: column.headerCells.join(" "),
      temperatureIndex: column.index,
      humidityIndex: humidities[position]?.index ?? null,
      unitIndex: findUnitColumn(column)?.index ?? null,
      unit: units.length === 1 ? units[0] : null,
    };
  });
}

/** A number is a device's only when it is whole and repeats. Otherwise it is a reading or a row's id. */
function isDeviceColumn({ words, samples }: Column): boolean {
  if (!DEVICE_COLUMN_NAME.test(words) || !samples.every(isFilled)) return false;
  if (!samples.every((cell) => /^-?\d+([.,]\d+)?$/.test(cell))) return true;
  return (
    samples.every((cell) => /^\d+$/.test(cell)) &&
    new Set(samples).size <= samples.length / 2
  );
}

export function findDeviceIndexes(columns: Column[]): number[] {
  return columns.filter(isDeviceColumn).map(({ index }) => index);
}
