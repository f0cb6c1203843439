import type { Tone } from "@/constants/palette";
import type { Place } from "@/types/place/place.types";

interface PlaceUse {
  status: "standby" | "notInUse" | "noSensor" | "inUse";
  tone: Tone;
}

/** It says nothing about the records, so it is never green. */
export function classifyPlaceUse({
  isStandby,
  notInUseSince,
  sensorId,
}: Place): PlaceUse {
  if (isStandby) return { status: "standby", tone: "neutral" };
  if (notInUseSince !== null) return { status: "notInUse", tone: "neutral" };
  return sensorId === null
    ? { status: "noSensor", tone: "warning" }
    : { status: "inUse", tone: "info" };
}
