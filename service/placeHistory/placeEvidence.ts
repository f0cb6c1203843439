import { findUncertainSensorIds } from "@/service/database/logs/doubt.queries";
import { findShiftedSensorIds } from "@/service/database/logs/unnumberedSpan.queries";
import { memoizeRead } from "@/service/database/readCache";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import type {
  DoubtfulSpan,
  TimeEvidence,
} from "@/types/history/evidence.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { clipSpans } from "@/utils/time/spanSet";

/** Reads what is known about the times of each sensor's records while it was in the place. */
export async function readPlaceEvidence(
  sql: SqlConnection,
  { placements }: Pick<PlaceState, "placements">,
  span: TimeSpan,
): Promise<TimeEvidence> {
  const parts: (TimeEvidence & TimeSpan)[] = [];
  for (const placement of clipSpans(placements, span))
    parts.push({
      ...placement,
      ...(await readTimeEvidence(sql, placement.sensorId, placement)),
    });
  return {
    uncertainSpans: parts.flatMap((part) =>
      clipSpans(part.uncertainSpans, part),
    ),
    setAsideSpans: parts.flatMap((part) => clipSpans(part.setAsideSpans, part)),
    corrections: parts.flatMap((part) => clipSpans(part.corrections, part)),
  };
}

const findDoubtfulSensorIds = memoizeRead(async (sql, sensorIds: number[]) => [
  ...(await findUncertainSensorIds(sql, sensorIds)),
  ...(await findShiftedSensorIds(sql, sensorIds)),
]);

/** Reads only what the chart marks. It reads no segment when all times are verified. */
export async function readUncertainSpans(
  sql: SqlConnection,
  state: PlaceState,
  span: TimeSpan,
): Promise<DoubtfulSpan[]> {
  const placedIds = state.placements.map(({ sensorId }) => sensorId);
  const sensorIds = await findDoubtfulSensorIds(sql, placedIds);
  const placements = state.placements.filter(({ sensorId }) =>
    sensorIds.includes(sensorId),
  );
  return (await readPlaceEvidence(sql, { placements }, span)).uncertainSpans;
}
