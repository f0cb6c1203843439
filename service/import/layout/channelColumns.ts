import { groups } from "d3-array";
import { isFilled } from "@/service/import/text/rowChunks";
import type { ChannelColumns } from "@/types/import/logPreview.types";
import type { Column } from "./findTables";
import {
  findTemperatureColumns,
  getQualifier,
  isHumidityColumn,
} from "./quantityColumns";
import { getColumnsKey, listValueColumns } from "./rangeColumns";
import {
  findQuantityColumn,
  findUnitColumn,
  listSampleUnits,
} from "./rowLabels";
import { findColumnUnits, findPreambleUnits } from "./unitHints";
import { DEVICE_COLUMN_NAME, VALUE_COLUMN_NAME } from "./vocabulary";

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

/** Returns each temperature column with its humidity and its unit, as far as the file states one. */
export function findChannelColumns(
  columns: Column[],
  preamble: string[][],
): ChannelColumns[] {
  function findUnitIndex(column: Column, expectedUnits = ["C", "F", "K"]) {
    const unitColumn = findUnitColumn(column, columns);
    const isMatch =
      unitColumn &&
      listSampleUnits(unitColumn).some(
        (unit) => unit && expectedUnits.includes(unit),
      );
    return isMatch ? unitColumn.index : null;
  }
  const named = findTemperatureColumns(columns);
  const values = columns.filter(
    ({ words }) => named.length === 0 && VALUE_COLUMN_NAME.test(words),
  );
  const quantityColumn =
    values.length > 0 ? findQuantityColumn(columns) : undefined;
  const temperatures = [
    ...named,
    ...values.filter(
      (column) => quantityColumn || findUnitIndex(column) !== null,
    ),
  ];
  const humidities = pairHumidities(
    temperatures,
    columns.filter(
      (column) =>
        !temperatures.includes(column) &&
        (values.includes(column)
          ? findUnitIndex(column, ["%"]) !== null
          : isHumidityColumn(column)),
    ),
  );
  const preambleUnits = findPreambleUnits(preamble);

  const channels = temperatures.flatMap((column, position) => {
    const columnUnits = findColumnUnits(column.headerCells);
    const units = columnUnits.length > 0 ? columnUnits : preambleUnits;
    return listValueColumns(column, humidities[position], columns).map(
      (valueColumns) => ({
        ...valueColumns,
        unitIndex: findUnitIndex(column),
        quantityIndex: quantityColumn?.index ?? null,
        unit: units.length === 1 ? units[0] : null,
      }),
    );
  });
  // A reading and an average can share their extremes.
  return groups(channels, getColumnsKey).map(([, [first]]) => first);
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
