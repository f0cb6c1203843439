import { ALL_TIME } from "@/constants/time";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import { readCoveredSpans } from "@/service/statistics/coveredSpans";
import type { SensorScope } from "@/types/backup/section.types";
import { unionSpans } from "@/utils/time/spanSet";

/** Precedes a deletion, so that verdicts can tell its time from a gap and from a missing download. */
export const recordDeletedSpansStep = createSingleStep<SensorScope>(
  async (sql, { sensorId }) => {
    const sensor = (await readSensorRows(sql, [sensorId])).at(0);
    if (!sensor) return;
    const { history, spotHistory, deletedSpans } = sensor;
    const spans =
      !history.span && spotHistory?.span
        ? [spotHistory.span]
        : await readCoveredSpans(sql, history, ALL_TIME);
    await updateSensorProfile(sql, sensorId, {
      deletedSpans: unionSpans([...deletedSpans, ...spans]),
    });
  },
);
