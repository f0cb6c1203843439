import { readAdjacentRecords } from "@/service/database/records/record.queries";
import { countSourceRecords } from "@/service/placeHistory/placeStatistics";
import { isUnverifiedSource } from "@/service/placeHistory/unverifiedSource";
import type { TimeEvidence } from "@/types/history/evidence.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { clipSpans, overlapsSpanSet, unionSpans } from "@/utils/time/spanSet";

type Caveat =
  "spotReading" | "uncertainTime" | "recordsSetAside" | "unverifiedFile";

export interface CaveatSpans {
  caveat: Caveat;
  spanSet: TimeSpan[];
}

/** A span of records set aside often has no row of its own, so the row before it is marked too. */
async function extendToPreviousRows(
  sql: SqlConnection,
  { history }: PlaceSource,
  spans: TimeSpan[],
): Promise<TimeSpan[]> {
  const extendedSpans: TimeSpan[] = [];
  for (const span of spans) {
    const { previous } = await readAdjacentRecords(sql, history.sensorId, span);
    extendedSpans.push({ from: previous?.timestamp ?? span.from, to: span.to });
  }
  return extendedSpans;
}

/** Reads what keeps a source's rows from being a complete log with verified times. `evidence` is that of its place. */
export async function readCaveats(
  sql: SqlConnection,
  state: PlaceState,
  evidence: TimeEvidence,
  source: PlaceSource,
): Promise<CaveatSpans[]> {
  const { kind } = source;
  const { recordCount } = await countSourceRecords(sql, source);
  const allRows = recordCount > 0 ? [source] : [];
  const uncertainSpans = clipSpans(evidence.uncertainSpans, source);
  const setAsideSpans = clipSpans(evidence.setAsideSpans, source);
  const spansByCaveat: [Caveat, TimeSpan[]][] = [
    ["spotReading", kind === "spot" ? allRows : []],
    ["unverifiedFile", isUnverifiedSource(state, source) ? allRows : []],
    ["uncertainTime", kind === "log" ? uncertainSpans : []],
    ["recordsSetAside", await extendToPreviousRows(sql, source, setAsideSpans)],
  ];
  return spansByCaveat
    .map(([caveat, spans]) => ({ caveat, spanSet: unionSpans(spans) }))
    .filter(({ spanSet }) => spanSet.length > 0);
}

export function findCaveat(
  caveats: CaveatSpans[],
  time: UnixSeconds,
): Caveat | undefined {
  for (const { caveat, spanSet } of caveats)
    if (overlapsSpanSet({ from: time, to: time }, spanSet)) return caveat;
  return undefined;
}
