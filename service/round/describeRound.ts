import { max } from "d3-array";
import type { Place, PlaceId } from "@/types/place/place.types";
import type {
  EntryStatus,
  PlaceAlert,
  Round,
  RoundCheck,
  RoundEntry,
  RoundMember,
  RoundState,
  Visit,
} from "@/types/round/round.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { containsTime, getLocalDaySpan } from "@/utils/time/timeSpan";
import { sortWorstFirst } from "./entryOrder";
import { createVisit, createVisitLookup } from "./visits";

interface RoundInput {
  site: string;
  /** Those of `site`. */
  members: RoundMember[];
  alertsByPlace?: Partial<Record<PlaceId, PlaceAlert[]>>;
  now: UnixSeconds;
}

function getCheckStatus({
  figures,
  exceededLimit,
  hasLimits,
  isNotInUse,
}: RoundCheck): EntryStatus {
  if (exceededLimit) return exceededLimit;
  if (isNotInUse) return "notInUse";
  if (!hasLimits) return "noLimits";
  if (figures.status === "none") return "inRangeNow";
  return figures.status === "inRange" ? "inRange" : "incomplete";
}

function getEntryStatus(
  place: Place,
  visit: Visit | null,
  run: RoundState["run"],
): EntryStatus {
  if (place.notInUseSince !== null) return "notInUse";
  if (!visit) return "idle";
  if (run?.activePlaceId === place.id) return "reading";
  if (visit.status !== "read")
    return run && visit.status === "pending" ? "waiting" : "notRead";
  const isSettled = visit.signature !== null || place.refreshProgress === null;
  return visit.check && isSettled ? getCheckStatus(visit.check) : "reading";
}

function getRoundStatus(
  visits: Visit[],
  run: RoundState["run"],
): Round["status"] {
  if (run) return run.isInterrupted ? "interrupted" : "running";
  if (visits.length === 0) return "idle";
  if (visits.every(({ signature }) => signature)) return "signed";
  return visits.some(({ status }) => status === "pending")
    ? "stopped"
    : "finished";
}

/** A round whose readouts have all lapsed has to be read again, rather than signed as not read. */
function listUnsignedEntries(entries: RoundEntry[]): RoundEntry[] {
  const unsigned = entries.filter(({ visit }) => visit && !visit.signature);
  const hasLapsed =
    unsigned.some(({ visit }) => visit?.cause === "outdated") &&
    !unsigned.some(({ visit }) => visit?.status === "read");
  return hasLapsed ? [] : unsigned;
}

/** The one definition of a round's state, for commands and screens alike. */
export function describeRound(
  state: RoundState,
  { site, members, alertsByPlace = {}, now }: RoundInput,
): Round {
  const findVisit = createVisitLookup(state, now);
  const run =
    state.run?.site === site &&
    containsTime(getLocalDaySpan(now), state.run.startedAt)
      ? state.run
      : null;
  const startedAt =
    run?.startedAt ??
    max(members, ({ place }) => findVisit(place)?.startedAt) ??
    null;

  const entries = sortWorstFirst(
    members.map((member): RoundEntry => {
      const { place } = member;
      const visit =
        startedAt === null || place.notInUseSince !== null
          ? null
          : (findVisit(place) ?? createVisit(place, startedAt));
      return {
        ...member,
        visit,
        status: getEntryStatus(place, visit, run),
        alerts: alertsByPlace[place.id] ?? [],
      };
    }),
  );
  const visits = entries.flatMap(({ visit }) => visit ?? []);
  return {
    site,
    startedAt,
    entries,
    status: getRoundStatus(visits, run),
    unsignedEntries: run ? [] : listUnsignedEntries(entries),
    unreadEntries: entries.filter(
      ({ visit }) =>
        visit && visit.status !== "read" && visit.sensorId !== null,
    ),
    readCount: visits.filter(({ status }) => status === "read").length,
    totalCount: members.filter(({ place }) => place.notInUseSince === null)
      .length,
  };
}
