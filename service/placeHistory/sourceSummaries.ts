import { ALL_TIME } from "@/constants/time";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { listCalibrations } from "@/service/logbook/calibrations";
import { filterEntries } from "@/service/logbook/entryOrder";
import { readLogbookState } from "@/service/logbook/logbookStore";
import { getSensorPlacements } from "@/service/logbook/placements";
import { isDeviceInterlinked } from "@/service/logbook/sensorReferences";
import { readColumns } from "@/service/statistics/columnReader";
import { computeTotal } from "@/service/statistics/statistics";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import type {
  DeletableHistory,
  PlaceHistory,
  PlaceSource,
  SourceSummary,
} from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { buildSerialKey } from "@/utils/sensor/deviceId";
import { clipSpans, sortSpans } from "@/utils/time/spanSet";
import { mergeSpans } from "@/utils/time/timeSpan";
import { listSources } from "./placeSources";

/** Returns null when every step is a gap, since the durations are then defaults or come from other records. */
function computeMeanStep({
  temperature,
  humidity,
  recordCount,
  innerGapCount,
}: Bucket): number | null {
  if (innerGapCount === recordCount - 1) return null;
  const { count, weightSeconds } =
    temperature.count > 0 ? temperature : humidity;
  return count > 0 ? Math.round(weightSeconds / count) : null;
}

function findSerialNumber(
  logbook: LogbookState,
  { id, familyId, keys }: PlaceSource["sensor"],
): string | null {
  const stated = listCalibrations(logbook, id, ALL_TIME).findLast(
    ({ serialNumber }) => serialNumber !== "",
  );
  const prefix = buildSerialKey(familyId, "");
  return (
    stated?.serialNumber ??
    keys.find((key) => key.startsWith(prefix))?.slice(prefix.length) ??
    null
  );
}

/** Lists, in time order, each sensor's time in the place, and each file or run of spot readings with records. */
export async function readSourceSummaries(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
): Promise<SourceSummary[]> {
  const logbook = await readLogbookState(sql);
  const summaries: SourceSummary[] = [];
  for (const { kind, sensor, history, ...part } of sortSpans(
    listSources(place, span),
  )) {
    const total = computeTotal(
      await readColumns(sql, history, part, ALL_TIME.to),
    );
    if (!total && kind !== "log") continue;
    summaries.push({
      ...part,
      kind,
      sensorId: sensor.id,
      deviceId: sensor.deviceId,
      familyId: sensor.familyId,
      modelName: sensor.modelName,
      serialNumber: findSerialNumber(logbook, sensor),
      name: sensor.customName ?? sensor.deviceName,
      recordCount: total?.recordCount ?? 0,
      recordSpan: total ? { from: total.firstAt, to: total.lastAt } : null,
      meanStepSeconds: total && kind !== "spot" ? computeMeanStep(total) : null,
      calibrations: listCalibrations(logbook, sensor.id, part),
    });
  }
  return summaries;
}

/** Lists the stored histories that reach into the place, withdrawn imports included. */
export async function readDeletableHistories(
  sql: SqlConnection,
  { id, placements, entries, activeEntries }: PlaceState,
): Promise<DeletableHistory[]> {
  const logbook = await readLogbookState(sql);
  const sensorIds = [...placements, ...filterEntries(entries, "import")].map(
    ({ sensorId }) => sensorId,
  );
  const activeFileIds = filterEntries(activeEntries, "import").map(
    ({ sensorId }) => sensorId,
  );
  return (await readSensorRows(sql, sensorIds)).flatMap(
    ({ history, spotHistory, ...sensor }) => {
      const recordCount =
        history.recordCount +
        history.excludedCount +
        (spotHistory?.recordCount ?? 0);
      const span =
        mergeSpans(history.span, spotHistory?.span ?? null) ?? ALL_TIME;
      const isFile = sensor.kind === "file";
      const placeIds = isFile
        ? [id]
        : clipSpans(getSensorPlacements(logbook, sensor.id), span).map(
            ({ placeId }) => placeId,
          );
      if (recordCount === 0 || !placeIds.includes(id)) return [];
      return {
        sensorId: sensor.id,
        isFile,
        isWithdrawn: isFile && !activeFileIds.includes(sensor.id),
        isForgettable: !isFile && !isDeviceInterlinked(logbook, sensor.id),
        name: sensor.customName ?? sensor.deviceName,
        recordCount,
        otherPlaceIds: [...new Set(placeIds)].filter(
          (placeId) => placeId !== id,
        ),
      };
    },
  );
}
