import type { RecordAnchor } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Hundredths, LimitKind } from "@/types/sensor/measurement.types";
import type { PlaceId } from "./place.types";

/** What a note is about, as it was when the note was written. */
export interface NoteSubject extends TimeSpan {
  /** A limit for an excursion, whose span runs from its first reading to its last. */
  kind: LimitKind | "gap" | "noSensor" | "uncertainTime";
  limitValue: Hundredths | null;
  /** Null unless the subject is an excursion, and for a note from version 1. */
  peakValue: Hundredths | null;
  /** Set for an excursion that is the sum of a day's short runs. */
  summedSeconds: number | null;
}

export interface NoteTarget extends NoteSubject {
  placeId: PlaceId;
  entryId: string;
  /** The sensor or file whose records were noted. */
  sensorId: number | null;
  /** When this record is re-dated, the note moves by as much. */
  anchor: RecordAnchor | null;
}
