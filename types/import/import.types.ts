import type { TaskControl } from "@/types/common/task.types";
import type { NewPlace, PlaceId } from "@/types/place/place.types";
import type { LogOptions } from "./logFile.types";
import type { LogPreview } from "./logPreview.types";

export type ImportDestination = PlaceId | NewPlace;

/** New places with the same name and site become one. Where channels overlap in a place, the first applies. */
export interface ImportTarget {
  channelId: string;
  destination: ImportDestination;
}

export interface ImportPreview extends LogPreview {
  /** By channel id, the place that already has an import with this file's name and the channel's figures. */
  earlierPlaceIds: Partial<Record<string, PlaceId>>;
  /** True for a CSV from Dewline that is marked as holding a caveat or as lacking records. */
  isUnverified: boolean;
}

export interface PlaceImport {
  placeId: PlaceId;
  /** The file's readings for this place. Failed ones do not count. */
  recordCount: number;
  /** Those at times for which the place had none. */
  addedRecordCount: number;
}

export interface ImportOutcome {
  fileName: string;
  places: PlaceImport[];
}

export interface PickedLogFile {
  name: string;
  /** Rejects with `logRefused` when the file cannot be read safely with these options. */
  inspectFile(
    options: LogOptions,
    control: TaskControl,
  ): Promise<ImportPreview>;
  /** Runs as the long task `import`. */
  importFile(
    preview: ImportPreview,
    targets: ImportTarget[],
  ): Promise<ImportOutcome>;
  /** Waits for a running inspection or import. */
  closeFile(): Promise<void>;
}
