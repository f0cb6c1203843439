import type {
  Hundredths,
  LimitKind,
  Limits,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { EntryDraft, OwnPlaceKind, Signature } from "./logbook.types";
import type { Delays, NewPlace, PlaceId, Relocation } from "./place.types";

export interface LimitOptions {
  /** Restricts the change to these limits. */
  kinds?: readonly LimitKind[];
  /** The limits that the user chose even if they do not change. They outrank another phone's earlier change. */
  confirmedKinds?: readonly LimitKind[];
  /** An absent delay keeps its value. */
  delays?: Partial<Delays>;
  /** Backdates the limits that change, or all that are given when none does. */
  from?: UnixSeconds;
}

export interface LimitChange extends LimitOptions {
  placeId: PlaceId;
  /** An absent limit keeps its value. */
  limits: Partial<Limits>;
}

/** Accompanies limits that are saved for a sensor. Backdating requires a `reason`. */
export type SignedLimitOptions = LimitOptions & Signature;

/** A statement that can make excursions come or go. */
export type PlaceChange =
  | ({ type: "limits" } & LimitChange)
  | {
      type: "move";
      sensorId: number;
      destination: PlaceId | NewPlace;
      from: UnixSeconds;
      /** The default is `home`. */
      replacedSensorDestination?: OwnPlaceKind | "swap";
    }
  | EntryDraft<"removal" | "notInUse" | "backInUse" | "review" | "withdrawal">;

export interface ExcursionDelta {
  addedCount: number;
  removedCount: number;
}

/** The counts are totals over every place that the change touches. */
export interface ChangePreview extends ExcursionDelta {
  /** A place that the change would create is not among the stored ones yet. */
  relocations: (Relocation & { isToStandby: boolean })[];
}

/** What saving does to one limit. */
export interface LimitOutcome {
  kind: LimitKind;
  value: Hundredths | null;
  /** Null when the value also judges all earlier records. */
  from: UnixSeconds | null;
  /** The value that judges the records just before `from`. */
  earlierValue: Hundredths | null;
}
