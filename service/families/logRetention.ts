import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import type { StoredSensor } from "@/types/sensor/sensor.types";

type LogCapacity = { familyId: string; modelPattern?: RegExp } & (
  { seconds: number } | { recordCount: number }
);

/** A model whose capacity is unknown is not listed. Where hardware differs, the smallest capacity is. */
// prettier-ignore
const LOG_CAPACITIES: LogCapacity[] = [
  { familyId: "atc", recordCount: 20_859 },
  { familyId: "bthome", recordCount: 20_859 },
  { familyId: "bluemaestro", modelPattern: /^Tempo Disc$/, recordCount: 6000 },
  { familyId: "bluemaestro", modelPattern: /^Tempo Disc T$/, recordCount: 20_000 },
  { familyId: "govee", modelPattern: /^H(507[245]|510[0-58]|5174)$/, seconds: 20 * DAY_SECONDS },
  { familyId: "govee", modelPattern: /^H5177$/, seconds: 30 * DAY_SECONDS },
  { familyId: "ruuvi", modelPattern: /^RuuviTag$/, recordCount: 3500 },
  { familyId: "sensirion", modelPattern: /^SHT43 DemoBoard$/, recordCount: 32_000 },
  { familyId: "switchbot", modelPattern: /^Meter$/, seconds: 36 * DAY_SECONDS },
  // The driver reads only the last day of a TP357.
  { familyId: "thermopro", modelPattern: /^TP357$/, seconds: DAY_SECONDS },
  { familyId: "thermopro", modelPattern: /^TP357S$/, seconds: 20 * DAY_SECONDS },
  { familyId: "xiaomi", modelPattern: /^LYWSD02$/, seconds: 4650 * HOUR_SECONDS },
];

/** Returns how far back a download of the sensor can reach, or null when that is unknown. */
export function getLogRetentionSeconds({
  familyId,
  modelName,
  history,
}: StoredSensor): number | null {
  const capacity = LOG_CAPACITIES.find(
    (candidate) =>
      candidate.familyId === familyId &&
      (candidate.modelPattern?.test(modelName ?? "") ?? true),
  );
  if (!capacity) return null;
  if ("seconds" in capacity) return capacity.seconds;
  const isStepKnown = !history.isSpotData && history.recordCount > 1;
  return isStepKnown ? capacity.recordCount * history.medianStepSeconds : null;
}
