import type { LogRequest } from "@/types/sensor/history.types";
import type { Measurement } from "@/types/sensor/measurement.types";

/** For a logger without a clock: positions are seconds relative to the request, so minus the age. */
export const AGE_LOG_TRAITS = {
  powerLoss: "logErased",
  numbering: "seconds",
} as const;
export const AGE_LOG_STATE = { sensorTime: 0, endPosition: 1 };

/** Writes evenly spaced samples, oldest first. A null sample takes its slot without becoming a record. */
export function writeEvenSamples(
  request: LogRequest,
  samples: (Measurement | null)[],
  firstPosition: number,
  intervalSeconds: number,
): Promise<void> {
  const records = samples.flatMap((sample, index) => {
    const position = firstPosition + index * intervalSeconds;
    return sample
      ? { ...sample, position, sensorTime: position, batteryPercent: null }
      : [];
  });
  return request.writeRecords(records, {
    from: firstPosition,
    to: firstPosition + samples.length * intervalSeconds,
  });
}
