import type { LogTimeZone } from "@/types/import/logFile.types";
import { parseOffset } from "./cells/offsetText";
import { isZoneName } from "./rows/zoneOffsets";

/** Parses an offset such as "UTC+2", or a name such as "Europe/Berlin". */
export function parseZoneText(text: string): LogTimeZone | null {
  const offsetSeconds = parseOffset(text);
  if (offsetSeconds !== null) return { kind: "fixed", offsetSeconds };
  const name = text.trim().replaceAll(" ", "_");
  // Engines also accept abbreviations such as "BST", and resolve them to unexpected regions.
  return name.includes("/") && isZoneName(name)
    ? { kind: "named", name }
    : null;
}
