import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "./logbook.types";
import type {
  LimitPeriod,
  PlaceId,
  Placement,
  Relocation,
} from "./place.types";

/** What the logbook says about one place. Lists of spans are in time order. */
export interface PlaceState {
  id: PlaceId;
  /** All but notes and checks, in logbook order, with the withdrawn ones. */
  entries: LogbookEntry[];
  /** Those of `entries` that are not withdrawn. */
  activeEntries: LogbookEntry[];
  /** Includes the ids of withdrawn notes and checks. */
  withdrawnIds: string[];
  placements: Placement[];
  limitPeriods: LimitPeriod[];
  notInUseSpans: TimeSpan[];
}

/** A pure function of the entries. It omits the places and sensors that no entry concerns. */
export interface LogbookState {
  entries: LogbookEntry[];
  places: Map<PlaceId, PlaceState>;
  placementsBySensor: Map<number, Placement[]>;
  /** What each move or removal did, or would do if it were not withdrawn. */
  relocationsByEntry: Map<LogbookEntry, Relocation[]>;
  defaultSite: string;
}
