import { ALL_TIME } from "@/constants/time";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import { containsTime } from "@/utils/time/timeSpan";

/** Resolves to a sensor's dated records, each with `isUncertain`. */
export async function readRecordsWithCertainty(app, deviceId = undefined) {
  const { id } = app.getStoredSensor(deviceId);
  const { uncertainSpans } = await readTimeEvidence(app.sql, id, ALL_TIME);
  return (await app.readRecords(deviceId)).map((record) => ({
    ...record,
    isUncertain: uncertainSpans.some((span) =>
      containsTime(span, record.timestamp),
    ),
  }));
}
