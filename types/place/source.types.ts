import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { SensorProfile } from "@/types/sensor/sensor.types";
import type { LogbookEntry } from "./logbook.types";
import type { PlaceId } from "./place.types";
import type { PlaceState } from "./placeState.types";

type SourceKind = "log" | "file" | "spot";

/** A span in which one stored history supplies a place's records. */
export interface PlaceSource extends TimeSpan {
  kind: SourceKind;
  /** The device, or the imported file. */
  sensor: SensorProfile & { id: number; keys: string[] };
  history: HistoryInfo;
}

/** The sources of a place. They are complete only around the span that they were read for. */
export interface PlaceHistory {
  state: PlaceState;
  /** Logs and files, in time order and without overlap. */
  sources: PlaceSource[];
  spotSources: PlaceSource[];
}

/** A sensor's time in a place, or a span filled from a file, within a period. */
export interface SourceSummary
  extends TimeSpan, Pick<SensorProfile, "deviceId" | "familyId" | "modelName"> {
  kind: SourceKind;
  sensorId: number;
  /** The name of the sensor or file. */
  name: string;
  recordCount: number;
  recordSpan: TimeSpan | null;
  /** From the latest calibration that has one, or else as read from the sensor. */
  serialNumber: string | null;
  /** The logging interval, gaps left out. Null for spot readings, and without readings. */
  meanStepSeconds: number | null;
  /** Those that applied at some time in the span, oldest first. */
  calibrations: LogbookEntry<"calibration">[];
}

/** A sensor's or a file's whole history, which is the unit of deletion. */
export interface DeletableHistory {
  sensorId: number;
  isFile: boolean;
  /** True for a file whose import is withdrawn. */
  isWithdrawn: boolean;
  /** True for a device that can be forgotten entirely, since no other history depends on it. */
  isForgettable: boolean;
  name: string;
  recordCount: number;
  /** The other places that lose records when it is deleted. */
  otherPlaceIds: PlaceId[];
}
