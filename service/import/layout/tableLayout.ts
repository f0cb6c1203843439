import { SET_ASIDE_CSV_COLUMNS } from "@/constants/export";
import { createRefusal } from "@/service/import/refusal";
import { isFilled } from "@/service/import/text/rowChunks";
import type { LogLayout, TimeColumns } from "@/types/import/logPreview.types";
import { findChannelColumns, findDeviceIndexes } from "./channelColumns";
import { listColumns, type Table } from "./findTables";
import { findOwnDeviceIndexes } from "./ownCsv";
import { findTimeColumns } from "./timeColumns";
import { normalizeWords, TIME_WORDS } from "./vocabulary";

/** Bounds the work of comparing columns with each other. */
const MAX_COLUMNS = 500;
/** "0.1 °C", "x10", "1/100 °C" or "tenths". */
const SCALE_PATTERN =
  /(^|[\s([])0[.,]0*1(?!\d)|((\b|_)x|[×*/]) ?10+(?!\d)|tenths|hundredths|zehntel|milli|centi(?!grad)/i;

export function listUsedIndexes({
  time,
  deviceIndexes,
  channels,
}: Pick<LogLayout, "time" | "deviceIndexes" | "channels">): number[] {
  return [
    time.index,
    time.clockIndex,
    time.dayPeriodIndex,
    time.offsetIndex,
    ...deviceIndexes,
    ...channels.flatMap((columns) => [
      columns.temperatureIndex,
      columns.humidityIndex,
      ...Object.values(columns.highIndexes ?? []),
      columns.unitIndex,
    ]),
  ].filter((index) => index !== null);
}

function hasDecimals(rows: string[][], index: number): boolean {
  return rows.some((cells) => /[.,]/.test(cells[index] ?? ""));
}

/** Detects unquoted decimal commas, which would turn "9,83,68,33" into 9 °C and 83 %. */
function hasSplitDecimals(
  { sampleRows }: Table,
  { channels, headerCells, delimiter }: LogLayout,
): boolean {
  const namedCount = headerCells.findLastIndex(isFilled) + 1;
  const isOverflowing = (cells: string[]) =>
    (delimiter === "," && cells.length > headerCells.length) ||
    cells.slice(namedCount).some((cell) => /^\s*\d+\s*$/.test(cell));
  return (
    !hasDecimals(sampleRows, channels[0].temperatureIndex) &&
    sampleRows.some(isOverflowing)
  );
}

/** Detects a header that has no cell above the row numbers, which puts each name above the wrong column. */
function hasShiftedHeader(
  { headerRows: [headerCells], sampleRows }: Table,
  { index, clockIndex }: TimeColumns,
): boolean {
  const namesTime = (name = "") => TIME_WORDS.test(normalizeWords(name));
  const timeIndexes = [index, clockIndex ?? index];
  return (
    sampleRows.every((cells) => cells.length > headerCells.length) &&
    namesTime(headerCells[Math.min(...timeIndexes) - 1]) &&
    !namesTime(headerCells[Math.max(...timeIndexes)])
  );
}

/** Detects whole numbers of tenths, which would turn 4.5 °C into 45 °C. */
function hasScaledValues(
  { sampleRows }: Table,
  { channels }: LogLayout,
): boolean {
  return channels.some(
    ({ name, temperatureIndex }) =>
      SCALE_PATTERN.test(name) && !hasDecimals(sampleRows, temperatureIndex),
  );
}

/** Assigns a meaning to a table's columns. Throws a refusal when a time or a temperature is missing. */
export function buildLayout(table: Table, delimiter: string): LogLayout {
  const { preamble, headerRows, firstDataLine, sampleRows } = table;
  const [headerCells] = headerRows;
  const headerLine = preamble.length + 1;
  const detail = `header=${JSON.stringify(headerCells)} firstRow=${JSON.stringify(sampleRows[0])}`;
  const columns = listColumns(table);
  if (columns.length > MAX_COLUMNS)
    throw createRefusal(
      "tooManyChannels",
      headerLine,
      `columnCount=${columns.length} exceeds ${MAX_COLUMNS}`,
    );
  if (SET_ASIDE_CSV_COLUMNS.every((name) => headerCells.includes(name)))
    throw createRefusal("setAside", null, detail);

  const time = findTimeColumns(columns);
  if (!time) throw createRefusal("unreadableTime", firstDataLine, detail);
  if (hasShiftedHeader(table, time))
    throw createRefusal("extraCells", firstDataLine, detail);
  const channels = findChannelColumns(
    columns.filter(
      ({ index }) => index !== time.index && index !== time.clockIndex,
    ),
    preamble,
  );
  if (channels.length === 0)
    throw createRefusal("noTemperature", headerLine, detail);
  const usedIndexes = listUsedIndexes({ time, channels, deviceIndexes: [] });
  const deviceIndexes =
    findOwnDeviceIndexes(headerCells) ??
    findDeviceIndexes(
      columns.filter(({ index }) => !usedIndexes.includes(index)),
    );

  const layout = {
    delimiter,
    preambleWords: preamble.map((cells) => normalizeWords(cells.join())),
    headerCells,
    firstDataLine,
    time,
    channels,
    deviceIndexes,
  };
  if (hasSplitDecimals(table, layout))
    throw createRefusal("extraCells", firstDataLine, detail);
  if (hasScaledValues(table, layout))
    throw createRefusal("unreadableValue", firstDataLine, detail);
  return layout;
}
