import { pairs, sum } from "d3-array";
import {
  hasTemperatureUnit,
  isNumberCell,
} from "@/service/import/cells/numberCell";
import { PLAUSIBLE_TIMES, readRowTime } from "@/service/import/cells/timeCell";
import { detectDateOrders } from "@/service/import/layout/dateOrder";
import { detectLayout } from "@/service/import/layout/detectLayout";
import {
  findDeviceCandidates,
  holdsHeadings,
} from "@/service/import/layout/deviceCandidates";
import { listColumns } from "@/service/import/layout/findTables";
import { isOwnCsv } from "@/service/import/layout/ownCsv";
import { listUsedIndexes } from "@/service/import/layout/tableLayout";
import { findZoneHint } from "@/service/import/layout/zoneHints";
import { isFilled } from "@/service/import/text/rowChunks";
import type {
  DateOrder,
  LogOptions,
  LogUnit,
} from "@/types/import/logFile.types";
import type {
  ChannelColumns,
  LogPreview,
} from "@/types/import/logPreview.types";
import type { InputFile } from "@/types/platform/services.types";

function hasUnitInRows(
  { temperatureIndex, unitIndex }: ChannelColumns,
  sampleRows: string[][],
): boolean {
  const cells = sampleRows
    .map((row) => row[temperatureIndex] ?? "")
    .filter(isNumberCell);
  return (
    unitIndex !== null || (cells.length > 0 && cells.every(hasTemperatureUnit))
  );
}

/** `chosenUnit` applies to the columns that state no unit. If all do, it replaces the first column's unit. */
function resolveUnits(
  channels: ChannelColumns[],
  sampleRows: string[][],
  chosenUnit: LogUnit | undefined,
) {
  const adjustable = channels.filter(
    (columns) => !hasUnitInRows(columns, sampleRows),
  );
  if (adjustable.length === 0) return { channels, unit: null, isStated: true };
  const isStated = adjustable.every(({ unit }) => unit !== null);
  const statedUnit = isStated ? adjustable[0].unit : null;
  const unit = chosenUnit ?? statedUnit ?? "C";
  return {
    channels: channels.map((columns) =>
      columns.unit === statedUnit ? { ...columns, unit } : columns,
    ),
    unit,
    isStated,
  };
}

/** Decides how to read a file from its start and from `options`, and lists what neither settles. */
export async function planRead(
  file: InputFile,
  options: LogOptions,
  signal: AbortSignal,
): Promise<Omit<LogPreview, "channels" | "timeZone" | "doubtfulColumn">> {
  // These steps usually stop after the first chunk, so they report no progress.
  const control = { signal, onProgress: () => undefined };
  const { table, layout } = await detectLayout(file, control);
  const { sampleRows } = table;
  const { time } = layout;
  const latestTime = options.latestTime ?? PLAUSIBLE_TIMES.to;
  const readWallTimes = (order: DateOrder) =>
    sampleRows.flatMap(
      (cells) => readRowTime(cells, time, order)?.wallTime ?? [],
    );

  const { possible, likely } = await detectDateOrders(
    file,
    layout,
    table,
    control,
  );
  // A suggestion that put every row in the future would refuse the file before the user can answer.
  const dateOrder =
    options.dateOrder ??
    likely.find((order) => readWallTimes(order)[0] <= latestTime) ??
    likely[0];
  const wallTimes = readWallTimes(dateOrder);
  const trend = sum(
    pairs(wallTimes, (first, second) => Math.sign(second - first)),
  );
  const units = resolveUnits(layout.channels, sampleRows, options.unit);
  const zoneHint = findZoneHint(table, time, wallTimes[0]);
  const isOpen = {
    unit: !units.isStated,
    dateOrder: likely.length > 1,
    timeZone: zoneHint.isDoubtful,
  };
  const { deviceColumns = {} } = options;
  const columns = listColumns(table);
  const deviceIndexes = columns
    .map(({ index }) => index)
    .filter(
      (index) => deviceColumns[index] ?? layout.deviceIndexes.includes(index),
    );
  const usedIndexes = listUsedIndexes({ ...layout, deviceIndexes });
  const deviceCandidates = isOwnCsv(layout.headerCells)
    ? []
    : findDeviceCandidates(
        columns.filter(
          ({ index }) =>
            !usedIndexes.includes(index) && !(index in deviceColumns),
        ),
      );
  const headingIndexes = [
    ...deviceIndexes,
    ...deviceCandidates
      .filter(({ hasSpotValues }) => !hasSpotValues)
      .map(({ index }) => index),
  ].filter((index) => holdsHeadings(columns[index].samples));

  return {
    questions: (["unit", "dateOrder", "timeZone"] as const).filter(
      (question) => isOpen[question] && !options[question],
    ),
    unit: units.unit,
    dateOrder: time.format === "text" ? dateOrder : null,
    possibleDateOrders: possible,
    firstTimeText: [time.index, time.clockIndex]
      .flatMap((index) => (index === null ? [] : sampleRows[0][index]))
      .join(" ")
      .trim(),
    ignoredColumns: layout.headerCells
      .filter((name, index) => isFilled(name) && !usedIndexes.includes(index))
      .map((name) => name.trim()),
    plan: {
      ...layout,
      channels: units.channels,
      dateOrder,
      timeZone: options.timeZone ?? zoneHint.timeZone,
      direction: trend < 0 ? -1 : 1,
      latestTime,
      deviceIndexes,
      deviceCandidates,
      headingIndexes,
    },
  };
}
