import type { Localization } from "@/types/common/localization.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import type { Place } from "./place.types";

export interface LogbookTextContext extends Localization {
  /** The place whose logbook is being read. */
  place: Pick<Place, "id" | "site">;
  /** Only those of the same site are ever named. */
  places: Pick<Place, "id" | "name" | "site" | "isStandby">[];
  sensors: Pick<StoredSensor, "id" | "name" | "deviceId">[];
}

export interface EntryText {
  title: string;
  details: string[];
}

/** All of it is plain text, which can contain what users typed. */
export interface LogbookItemText extends EntryText {
  /** When it was entered, and by whom. */
  signature: string;
  /** One line for each withdrawal or reinstatement, oldest first. They are never struck out. */
  withdrawals: string[];
}
