import { PVVX_LOG_TRAITS, VERSION_1_LOG_TRAITS } from "@/constants/history";
import {
  countShiftedRecords,
  readUnnumberedSpans,
} from "@/service/database/logs/unnumberedSpan.queries";
import { readRecordsAt } from "@/service/database/records/record.queries";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import {
  hasClockStopped,
  isClockSet,
  isWithinTolerance,
} from "@/service/dating/clockRules";
import type { TimeEvidence } from "@/types/history/evidence.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { RANGE_CLOCK_SHIFT } from "@/utils/time/recordSpan";
import { intersectSpans } from "@/utils/time/timeSpan";

type UnnumberedEvidence = Omit<TimeEvidence, "setAsideSpans">;

/**
 * Judges the shifts that version 1 applied in a period as dating judges a first reading. Version 1 moved
 * the whole log of a clock that had stopped, although only the records after the outage were behind.
 */
export async function readUnnumberedEvidence(
  sql: SqlConnection,
  sensorId: number,
  period: TimeSpan,
): Promise<UnnumberedEvidence> {
  const evidence: UnnumberedEvidence = { uncertainSpans: [], corrections: [] };
  const shiftedSpans = (await readUnnumberedSpans(sql, sensorId)).filter(
    (span) => span.clockShift !== 0 && intersectSpans(span, period),
  );
  if (shiftedSpans.length === 0) return evidence;

  const [{ familyId }] = await readSensorRows(sql, [sensorId]);
  // A sensor whose row a recovery lost has no family, so its clock may be one that stops.
  const traits = familyId ? VERSION_1_LOG_TRAITS[familyId] : PVVX_LOG_TRAITS;
  const firstRecords = await readRecordsAt(
    sql,
    sensorId,
    shiftedSpans.map(({ from }) => from),
  );
  const rangeTimes = new Set(
    firstRecords.flatMap(({ timestamp, high }) => (high ? timestamp : [])),
  );
  for (const { clockShift: storedShift, ...span } of shiftedSpans) {
    // A recovery can leave ranges, and a shift for each second of drift.
    const clockShift =
      storedShift - (rangeTimes.has(span.from) ? RANGE_CLOCK_SHIFT : 0);
    if (isWithinTolerance(clockShift)) continue;
    const stamp = span.from - storedShift;
    const previous = evidence.corrections.at(-1);
    if (traits && hasClockStopped(traits.powerLoss, stamp, clockShift)) {
      evidence.uncertainSpans.push({
        ...span,
        doubt: { cause: "flatBattery", seconds: clockShift },
        recordCount: await countShiftedRecords(
          sql,
          sensorId,
          span,
          storedShift,
        ),
      });
    } else if (
      previous &&
      isWithinTolerance(clockShift - previous.clockShift)
    ) {
      previous.to = Math.max(previous.to, span.to);
    } else {
      const isRestart = !isClockSet(stamp);
      evidence.corrections.push({ ...span, clockShift, isRestart });
    }
  }
  return evidence;
}
