import { index } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import {
  readExcursions,
  readExcursionTotals,
} from "@/service/database/places/excursion.queries";
import { readEntriesById } from "@/service/database/places/logbook.queries";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { compareEntries, filterEntries } from "@/service/logbook/entryOrder";
import type {
  Excursion,
  ExcursionFilter,
  UnnotedSummary,
} from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

/** Reads the time of the newest record of the sensor that is in the place now. */
async function readNewestLogTime(
  sql: SqlConnection,
  { placements }: PlaceState,
) {
  const present = placements.filter(
    (placement) => placement.to === ALL_TIME.to,
  );
  const sensors = await readSensorRows(
    sql,
    present.map(({ sensorId }) => sensorId),
  );
  return sensors.at(0)?.history.span?.to;
}

/** Returns the latest time at which a sensor was put in, use stopped, or a file has a record. */
function findLastInterruption({
  placements,
  notInUseSpans,
  activeEntries,
}: PlaceState): UnixSeconds {
  return Math.max(
    ...[...placements, ...notInUseSpans].map(({ from }) => from),
    ...filterEntries(activeEntries, "import").map(({ to }) => to),
  );
}

/** Lists the excursions that overlap the span, with their notes. */
export async function listExcursions(
  sql: SqlConnection,
  state: PlaceState,
  span: TimeSpan,
  filter: ExcursionFilter = {},
): Promise<Excursion[]> {
  const rows = await readExcursions(sql, state, span, filter);
  if (rows.length === 0) return [];
  const newestLogTime = await readNewestLogTime(sql, state);
  const interruptedAt = findLastInterruption(state);
  const notesById = index(
    await readEntriesById<"note">(
      sql,
      state.id,
      rows.flatMap((row) => row.noteIds),
    ),
    (note) => note.id,
  );
  return rows.map(({ noteIds, ...excursion }) => ({
    ...excursion,
    isOpen:
      excursion.lastAt === newestLogTime && excursion.endAt > interruptedAt,
    startsBeforeSpan: excursion.firstAt < span.from,
    endsAfterSpan: excursion.lastAt > span.to,
    notes: noteIds
      .flatMap((id) => notesById.get(id) ?? [])
      .sort(compareEntries),
  }));
}

/** Describes what a note for all the span's unnoted excursions would cover. Null when there are none. */
export async function summarizeUnnoted(
  sql: SqlConnection,
  state: PlaceState,
  span: TimeSpan,
): Promise<UnnotedSummary | null> {
  const { unnotedCount } = await readExcursionTotals(sql, state.id, span);
  if (unnotedCount === 0) return null;
  const findFirst = async (order: ExcursionFilter["order"]) =>
    (
      await listExcursions(sql, state, span, {
        order,
        isUnnotedOnly: true,
        maxCount: 1,
      })
    )[0];
  const { lastAt } = await findFirst("latestEnd");
  return {
    count: unnotedCount,
    longest: await findFirst("longest"),
    farthest: await findFirst("farthest"),
    span: {
      from: span.from,
      to: Math.max(span.from, Math.min(span.to, lastAt)),
    },
  };
}
