import type { DoubtfulSpan } from "@/types/history/evidence.types";
import type {
  ExcursionLength,
  ExcursionTotals,
} from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type {
  Hundredths,
  LimitKind,
  Quantity,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { CheckFigures, VerdictStatus } from "./check.types";
import type { LogbookEntry } from "./logbook.types";

/** Why no record stands at a time. */
export type UnrecordedCause =
  | "noSensor"
  | "deleted"
  | "onlySpotReadings"
  | "notDownloaded"
  | "beforeLog"
  | "gap";

/** Time in use that was not both measured and judged. */
export type VerdictReason = TimeSpan &
  (
    | { type: UnrecordedCause }
    | {
        type:
          "logbookLost" | "futureChange" | "unverifiedFile" | "dividedRange";
      }
    | { type: "missingValues" | "noLimit"; quantity: Quantity }
    | ({ type: "uncertainTime" | "setAside" } & DoubtfulSpan)
  );

/** The spot reading that lies farthest beyond one limit value. */
export interface SpotExceedance {
  kind: LimitKind;
  limitValue: Hundredths;
  peakValue: Hundredths;
  peakAt: UnixSeconds;
}

export interface Verdict {
  span: TimeSpan;
  status: VerdictStatus;
  /** Set when `status` is `none`. */
  noVerdictCause: "notInUse" | "noLimits" | "onlySpotReadings" | null;
  judgedQuantities: Quantity[];
  /** Quantities that have a limit, but that no sensor of the period measures. */
  unmeasuredQuantities: Quantity[];
  /** In time order. Never empty when `incomplete`, and listed for the other statuses too. */
  reasons: (VerdictReason & { notes: LogbookEntry<"note">[] })[];
  spotExceedances: SpotExceedance[];
  /** Null when `status` is `none`. */
  excursionTotals: ExcursionTotals | null;
}

/** What the next signed check of a place would cover. */
export interface PendingCheck {
  verdict: Verdict;
  /** The longest excursion of each exceeded limit, longest first. */
  longestExcursions: ExcursionLength[];
  /** The extremes include spot readings. */
  figures: Omit<CheckFigures, "presentReading">;
}
