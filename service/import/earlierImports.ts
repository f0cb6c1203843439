import { ALL_TIME } from "@/constants/time";
import { readHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { filterEntries } from "@/service/logbook/entryOrder";
import { readLogbookState } from "@/service/logbook/logbookStore";
import { readColumns } from "@/service/statistics/columnReader";
import { computeTotal } from "@/service/statistics/statistics";
import type { Bucket } from "@/types/history/statistics.types";
import type { ImportPreview } from "@/types/import/import.types";
import type { LogChannel } from "@/types/import/logFile.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { containsTime } from "@/utils/time/timeSpan";

/** Failed readings can extend `total` beyond the channel's span. */
function hasSameFigures(channel: LogChannel, total: Bucket): boolean {
  return (
    total.firstAt <= channel.span.from &&
    total.lastAt >= channel.span.to &&
    total.temperature.count === channel.recordCount &&
    total.temperature.min === channel.minTemperature &&
    total.temperature.max === channel.maxTemperature
  );
}

/** Finds where a file has been imported before, so that a second import is not offered a second new place. */
export async function findEarlierPlaceIds(
  sql: SqlConnection,
  fileName: string,
  channels: LogChannel[],
): Promise<ImportPreview["earlierPlaceIds"]> {
  const { places } = await readLogbookState(sql);
  const entries = [...places.values()]
    .flatMap(({ activeEntries }) => filterEntries(activeEntries, "import"))
    .filter(
      (entry) =>
        entry.fileName === fileName &&
        channels.some(({ span }) => containsTime(entry, span.from)),
    );

  const imports: { placeId: PlaceId; total: Bucket }[] = [];
  for (const { placeId, sensorId } of entries) {
    const history = await readHistoryInfo(sql, sensorId);
    const total = computeTotal(
      await readColumns(sql, history, ALL_TIME, ALL_TIME.to),
    );
    if (total) imports.push({ placeId, total });
  }
  return Object.fromEntries(
    channels.map((channel) => [
      channel.id,
      imports.find(({ total }) => hasSameFigures(channel, total))?.placeId,
    ]),
  );
}
