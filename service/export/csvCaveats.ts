import { readAdjacentRecords } from "@/service/database/records/record.queries";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import { countSourceRecords } from "@/service/placeHistory/placeStatistics";
import { isUnverifiedSource } from "@/service/placeHistory/unverifiedSource";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { overlapsSpanSet, unionSpans } from "@/utils/time/spanSet";

type Caveat =
  "spotReading" | "uncertainTime" | "recordsSetAside" | "unverifiedFile";

export interface CaveatSpans {
  caveat: Caveat;
  spanSet: TimeSpan[];
}

async function readLogCaveats(
  sql: SqlConnection,
  source: PlaceSource,
): Promise<CaveatSpans[]> {
  const sensorId = source.sensor.id;
  const evidence = await readTimeEvidence(sql, sensorId, source);
  // Such a span often has no row of its own, so the row before it is marked too.
  const setAsideSpans: TimeSpan[] = [];
  for (const span of evidence.setAsideSpans) {
    const { previous } = await readAdjacentRecords(sql, sensorId, span);
    setAsideSpans.push({ from: previous?.timestamp ?? span.from, to: span.to });
  }
  const caveats: CaveatSpans[] = [
    { caveat: "uncertainTime", spanSet: unionSpans(evidence.uncertainSpans) },
    { caveat: "recordsSetAside", spanSet: unionSpans(setAsideSpans) },
  ];
  return caveats.filter(({ spanSet }) => spanSet.length > 0);
}

/** Reads what keeps a source's rows from being a complete log with verified times. */
export async function readCaveats(
  sql: SqlConnection,
  state: PlaceState,
  source: PlaceSource,
): Promise<CaveatSpans[]> {
  if (source.kind === "log") return readLogCaveats(sql, source);
  if ((await countSourceRecords(sql, source)).recordCount === 0) return [];
  if (source.kind === "spot")
    return [{ caveat: "spotReading", spanSet: [source] }];
  return isUnverifiedSource(state, source)
    ? [{ caveat: "unverifiedFile", spanSet: [source] }]
    : [];
}

export function findCaveat(
  caveats: CaveatSpans[],
  time: UnixSeconds,
): Caveat | undefined {
  for (const { caveat, spanSet } of caveats)
    if (overlapsSpanSet({ from: time, to: time }, spanSet)) return caveat;
  return undefined;
}
