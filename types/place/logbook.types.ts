import type { TimeSpan } from "@/types/history/record.types";
import type {
  Hundredths,
  LimitKind,
  Limits,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { CheckFigures } from "./check.types";
import type { Calibration, PlaceId } from "./place.types";

/** Where a sensor goes when it leaves a place. An occupied home means standby. */
export type OwnPlaceKind = "home" | "standby";

interface EntryContents {
  /** An inherited name or site was stated by nobody, and yields to any that was. */
  name: { name: string; isInherited: boolean };
  /** `isDefault` makes this the site that new places join. */
  site: { site: string; isDefault: boolean; isInherited: boolean };
  limit: {
    kind: LimitKind;
    /** Null clears the limit. */
    value: Hundredths | null;
    delaySeconds: number;
    from: UnixSeconds;
    /**
     * `dated` starts at `from`. So does `undated`, but a first value also covers earlier time.
     * `adopted` was taken from the sensor unasked, and counts only as the place's first for its quantity.
     * `confirmed` repeats the value in force, and counts only after a change that its phone did not know.
     */
    start: "dated" | "undated" | "adopted" | "confirmed";
    /** A value from a sensor keeps the delay that is in force before it. */
    source: "sensor" | "user";
    /**
     * The entry that a `confirmed` one repeats. Without `includesDelay`, the user chose only
     * between values, so a change of the delay alone stays in force.
     */
    confirms?: { entryId: string; includesDelay: boolean };
  };
  /** The user left the sensor with other limits than its place. */
  limitsKept: { sensorId: number; sensorLimits: Limits; placeLimits: Limits };
  /** The sensor was put into the entry's place. `swap` sends the replaced one to where it came from. */
  move: {
    sensorId: number;
    from: UnixSeconds;
    replacedSensorDestination: OwnPlaceKind | "swap";
  };
  /** The sensor was taken out of the entry's place, and none replaced it. */
  removal: { sensorId: number; from: UnixSeconds; destination: OwnPlaceKind };
  /** A null `to` lasts until a `backInUse` entry. */
  notInUse: { from: UnixSeconds; to: UnixSeconds | null };
  backInUse: { from: UnixSeconds };
  /** What a note is about is stored beside it, as `NoteTarget` rows. */
  note: { text: string };
  /** Filed under the sensor's home place. */
  calibration: Calibration & { sensorId: number };
  /** Null `figures` mean that the place was not read. */
  check: { figures: CheckFigures | null };
  /** `sensorId` is the file's history. The span ends when its last reading stops standing. */
  import: TimeSpan & {
    sensorId: number;
    fileName: string;
    recordCount: number;
    /** Set for a CSV from Dewline that may hold spot readings or uncertain times. */
    isUnverified?: boolean;
  };
  /** Someone found the place's entries complete after the recoveries at these times. */
  review: { recoveryTimes: UnixSeconds[] };
  withdrawal: { entryId: string };
}

export type EntryType = keyof EntryContents;

/** An entry before it is given its id, order and signature. */
export type EntryDraft<Type extends EntryType = EntryType> = {
  [Key in Type]: { type: Key; placeId: PlaceId } & EntryContents[Key];
}[Type];

export interface Signature {
  initials?: string;
  reason?: string;
}

export interface EntryHeader extends Signature {
  /** Unique within the place. */
  id: string;
  /** The time in milliseconds, raised above that of every entry that the phone knew. A restore lowers a future one. */
  sequence: number;
  enteredAt: UnixSeconds;
}

export type LogbookEntry<Type extends EntryType = EntryType> = EntryHeader &
  EntryDraft<Type>;

/** The time whose entries may have been lost to damage. It ends at the recovery. */
export interface LogbookLoss extends TimeSpan {
  /** The installation that had the loss. Null if it had no id yet, or lost that too. */
  installationId: string | null;
  /** The sensors that another phone had when it reported the loss. Null for this phone's own, which concerns all. */
  sensorIds: number[] | null;
}
