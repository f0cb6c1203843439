import type { TimeSpan } from "@/types/history/record.types";
import type {
  Hundredths,
  Limits,
  Measurement,
  Quantity,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { PlaceId } from "./place.types";

export type VerdictStatus = "inRange" | "outOfRange" | "incomplete" | "none";

type Extremes = Record<Quantity, { min: Hundredths; max: Hundredths } | null>;

/** What a person saw of a place, and signed. */
export interface CheckFigures extends Extremes {
  /** The time since the last check at which the place was read. */
  span: TimeSpan;
  /** The next check starts after this record, so that none is left out. */
  newestRecordAt: UnixSeconds | null;
  /** Those in force at the check. They decide how many decimals its figures show. */
  limits: Limits;
  presentReading: Measurement | null;
  status: VerdictStatus;
  /** Set when `status` is "outOfRange" and the span also has unknown time. */
  isAlsoIncomplete?: true;
  excursionCount: number | null;
  unnotedExcursionCount: number | null;
}

export interface PlaceCheck {
  placeId: PlaceId;
  /** Null records the place as not read. */
  figures: CheckFigures | null;
}
