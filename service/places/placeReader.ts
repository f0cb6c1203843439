import { readPendingQueues } from "@/service/database/job.queries";
import { readStaleSpans } from "@/service/database/places/placeOverview.queries";
import { memoizeRead } from "@/service/database/readCache";
import { readPlaceState } from "@/service/logbook/logbookStore";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { listQueues } from "./placeQueues";
import type { PlaceRegistry } from "./PlaceRegistry";

export type PlaceReader = ReturnType<typeof createPlaceReader>;

const readCachedQueues = memoizeRead(readPendingQueues);

async function isSettled(
  sql: SqlConnection,
  state: PlaceState,
): Promise<boolean> {
  const pendingQueues = await readCachedQueues(sql);
  const hasPendingJob = listQueues(state).some((queue) =>
    pendingQueues.includes(queue),
  );
  return !hasPendingJob && (await readStaleSpans(sql, state.id)).length === 0;
}

export function createPlaceReader(
  database: Database,
  { jobs }: SensorRegistry,
  places: PlaceRegistry,
) {
  return {
    /** Reads the place's records as they are now. */
    readRecords: <Result>(
      placeId: PlaceId,
      span: TimeSpan,
      operation: (sql: SqlConnection, place: PlaceHistory) => Promise<Result>,
    ) =>
      database.runRead(async (sql) =>
        operation(
          sql,
          await readPlaceHistory(sql, await readPlaceState(sql, placeId), span),
        ),
      ),

    /** Reads once the place's excursions are up to date, and no job is moving its records or noting them. */
    async readSettled<Result>(
      placeId: PlaceId,
      operation: (sql: SqlConnection, state: PlaceState) => Promise<Result>,
      runRead: Database["runRead"] = (read) => database.runRead(read),
    ): Promise<Result> {
      for (;;) {
        const attempt = await runRead(async (sql) => {
          const state = await readPlaceState(sql, placeId);
          return (await isSettled(sql, state))
            ? { isRead: true as const, result: await operation(sql, state) }
            : { isRead: false as const, state };
        });
        if (attempt.isRead) return attempt.result;
        for (const queue of listQueues(attempt.state))
          await jobs.runQueue(queue);
        await places.finishRefresh(placeId);
      }
    },
  };
}
