import { fromUnixTime } from "date-fns/fromUnixTime";
import { lightFormat } from "date-fns/lightFormat";
import sanitizeFileName from "sanitize-filename";
import type { TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

const FALLBACK_NAME = "Dewline";
/** At four bytes each, this leaves room for the dates within a 255-byte file name. */
const MAX_NAME_CHARACTERS = 50;
/** Android refuses brackets, and the others are not valid in a file URL. A leading dot hides a file. */
const URL_UNSAFE_PATTERN = /[[\]#%^{}`]|^\./g;

export function formatFileDate(time: UnixSeconds): string {
  return lightFormat(fromUnixTime(time), "yyyy-MM-dd");
}

/** Builds `<name>_<from>_<to>.<extension>`. Several places take the site's name. */
export function buildFileName(
  places: { name: string; site?: string }[],
  span: TimeSpan,
  extension: string,
): string {
  const name = places.length === 1 ? places[0].name : (places[0].site ?? "");
  const shortName = [...name.trim()].slice(0, MAX_NAME_CHARACTERS).join("");
  const safeName =
    sanitizeFileName(shortName.replace(URL_UNSAFE_PATTERN, "_"), {
      replacement: "_",
    }) || FALLBACK_NAME;
  return `${safeName}_${formatFileDate(span.from)}_${formatFileDate(span.to)}.${extension}`;
}
