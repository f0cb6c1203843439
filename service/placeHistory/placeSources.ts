import { index } from "d3-array";
import { MAX_STEP_SECONDS } from "@/constants/history";
import { readAdjacentTimestamps } from "@/service/database/records/record.queries";
import {
  readSensorRows,
  type SensorRow,
} from "@/service/database/sensors/sensor.queries";
import { filterEntries } from "@/service/logbook/entryOrder";
import { listSourceIds } from "@/service/logbook/sensorReferences";
import {
  getCoveredSpans,
  readGaplessBuckets,
} from "@/service/statistics/coveredSpans";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceHistory, PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import {
  clipSpans,
  sortSpans,
  subtractSpans,
  widenSpan,
} from "@/utils/time/spanSet";
import { intersectSpans, mergeAllSpans } from "@/utils/time/timeSpan";

/**
 * Ends the last reading before a gap, or at the end of a history, at the file's next record. Its duration
 * is only assumed, so it must not hide a measurement. A range was measured over its whole interval.
 */
async function endAtFileRecord(
  sql: SqlConnection,
  bucket: Bucket,
  file: PlaceSource,
): Promise<Bucket> {
  const { lastAt, endAt, nextAt, rangeCount } = bucket;
  if (nextAt === endAt || rangeCount > 0) return bucket;
  const { following } = await readAdjacentTimestamps(
    sql,
    file.history.sensorId,
    { from: lastAt, to: lastAt },
    1,
  );
  return { ...bucket, endAt: Math.min(endAt, ...following) };
}

/** Adds the parts of `file` in which no reading of `sources` stands. */
async function fillFromFile(
  sql: SqlConnection,
  sources: PlaceSource[],
  file: PlaceSource,
): Promise<PlaceSource[]> {
  let fileParts = [file];
  for (const source of clipSpans(sources, {
    from: file.from - MAX_STEP_SECONDS,
    to: file.to,
  })) {
    const buckets: Bucket[] = [];
    for (const bucket of await readGaplessBuckets(sql, source.history, source))
      buckets.push(await endAtFileRecord(sql, bucket, file));
    const coveredSpans = getCoveredSpans(buckets);
    fileParts = subtractSpans(fileParts, clipSpans(coveredSpans, source));
  }
  return sortSpans([...subtractSpans(sources, fileParts), ...fileParts]);
}

async function buildPlaceHistory(
  sql: SqlConnection,
  state: PlaceState,
  span: TimeSpan,
  sensors: ReadonlyMap<number, SensorRow>,
): Promise<PlaceHistory> {
  // A reading before the span can stand in it, and its duration depends on its own neighbours.
  const bounds = widenSpan(span, 2 * MAX_STEP_SECONDS);
  const placements = clipSpans(state.placements, bounds);
  const imports = clipSpans(
    filterEntries(state.activeEntries, "import").map(
      ({ sensorId, from, to }) => ({ sensorId, from, to }),
    ),
    bounds,
  );

  const place: PlaceHistory = { state, sources: [], spotSources: [] };
  for (const { sensorId, from, to } of placements) {
    const sensor = sensors.get(sensorId);
    if (sensor)
      place.sources.push({
        kind: "log",
        sensor,
        history: sensor.history,
        from,
        to,
      });
    if (sensor?.spotHistory)
      place.spotSources.push({
        kind: "spot",
        sensor,
        history: sensor.spotHistory,
        from,
        to,
      });
  }
  for (const { sensorId, from, to } of imports) {
    const sensor = sensors.get(sensorId);
    if (sensor)
      place.sources = await fillFromFile(sql, place.sources, {
        kind: "file",
        sensor,
        history: sensor.history,
        from,
        to,
      });
  }
  return place;
}

/** Like `readPlaceHistory`, with one query for the sensors of all places. */
export async function readPlaceHistories(
  sql: SqlConnection,
  states: PlaceState[],
  span: TimeSpan,
): Promise<PlaceHistory[]> {
  const sensorIds = states.flatMap(listSourceIds);
  const sensors = index(await readSensorRows(sql, sensorIds), ({ id }) => id);
  const places: PlaceHistory[] = [];
  for (const state of states)
    places.push(await buildPlaceHistory(sql, state, span, sensors));
  return places;
}

/** Works out which stored history supplies each part of the span. All reading of a place starts here. */
export async function readPlaceHistory(
  sql: SqlConnection,
  state: PlaceState,
  span: TimeSpan,
): Promise<PlaceHistory> {
  const [place] = await readPlaceHistories(sql, [state], span);
  return place;
}

/** Returns the parts of the span that logs, files and spot readings supply. */
export function listSources(
  { sources, spotSources }: PlaceHistory,
  span: TimeSpan,
): PlaceSource[] {
  return clipSpans([...sources, ...spotSources], span);
}

/** Returns each log with its sensor's whole time in the place, including the parts that files fill. */
export function listPlacedLogs({
  state,
  sources,
}: PlaceHistory): PlaceSource[] {
  return state.placements.flatMap(({ sensorId, from, to }) => {
    const source = sources.find(({ sensor }) => sensor.id === sensorId);
    return source ? { ...source, from, to } : [];
  });
}

/** Returns a span that holds all of the place's records, without reading any. */
export function getRecordBounds({
  sources,
  spotSources,
}: PlaceHistory): TimeSpan | null {
  return mergeAllSpans(
    [...sources, ...spotSources].map(
      (source) =>
        source.history.span && intersectSpans(source, source.history.span),
    ),
  );
}
