import { MAX_PLACE_NAME_LENGTH } from "@/constants/places";
import type {
  ImportDestination,
  ImportPreview,
} from "@/types/import/import.types";
import type { LogChannel } from "@/types/import/logFile.types";
import type { NewPlace, Place } from "@/types/place/place.types";
import {
  normalizeName,
  VISIBLE_CHARACTER_PATTERN,
} from "@/utils/validation/textValidation";
import { listSites } from "./sites";

interface ImportContext {
  fileName: string;
  preview: ImportPreview;
  places: Place[];
  /** The place from which the import was opened. */
  origin: Place | undefined;
}

export function getDeviceLabel({ deviceLabels }: LogChannel): string {
  return deviceLabels.filter(Boolean).join(" · ");
}

/** Takes the device's first label, or all where another device shares that. Without any, the file's name. */
export function suggestPlaceName(
  channel: LogChannel,
  { fileName, preview }: ImportContext,
): string {
  const label = getDeviceLabel(channel);
  const [shortLabel] = channel.deviceLabels;
  const hasNamesake = preview.channels.some(
    (other) =>
      other.deviceLabels[0] === shortLabel && getDeviceLabel(other) !== label,
  );
  const name =
    (hasNamesake ? label : shortLabel) ||
    fileName.replace(/\.\w+$/, "").replaceAll("_", " ");
  return normalizeName(name.slice(0, MAX_PLACE_NAME_LENGTH));
}

export function isPlaceNameTaken(
  places: Place[],
  { name, site }: NewPlace,
): boolean {
  return places.some((place) => place.name === name && place.site === site);
}

/** Returns null for a channel that is left out, and undefined where only the user can tell. */
export function suggestDestination(
  channel: LogChannel,
  context: ImportContext,
): ImportDestination | null | undefined {
  const { preview, places, origin } = context;
  const label = getDeviceLabel(channel);
  const deviceChannels = preview.channels.filter(
    (other) => getDeviceLabel(other) === label,
  );
  if (channel !== deviceChannels[0]) return null;
  if (origin)
    return deviceChannels.length === preview.channels.length ? origin.id : null;

  const earlierPlaceId = preview.earlierPlaceIds[channel.id];
  if (earlierPlaceId) return earlierPlaceId;
  const sites = listSites(places);
  const newPlace = {
    name: suggestPlaceName(channel, context),
    site: sites.at(0)?.name,
  };
  const isClear =
    sites.length <= 1 &&
    VISIBLE_CHARACTER_PATTERN.test(newPlace.name) &&
    !isPlaceNameTaken(places, newPlace);
  return isClear ? newPlace : undefined;
}
