import { VERSION_1_MEASURING_RANGE } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import { readRecordPage } from "@/service/database/records/record.queries";
import { createSummaryRebuildStep } from "@/service/history/rebuildSummaries";
import { addSpotReadings } from "@/service/history/spotReadings";
import { removeRecords } from "@/service/history/writeRecords";
import type { JobStep } from "@/types/common/job.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { SATURATED_HUMIDITY } from "@/utils/sensor/plausibility";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";
import { getEnclosingSpan } from "@/utils/time/timeSpan";

async function clearImpossibleValues(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
): Promise<void> {
  const { temperatureRange, maxHumidity } = VERSION_1_MEASURING_RANGE;
  await sql.runStatement(
    `UPDATE record SET
       temperature = iif(temperature BETWEEN ?4 AND ?5, temperature, NULL),
       humidity = iif(humidity BETWEEN 0 AND ?6, min(humidity, ?7), NULL)
     WHERE sensor_id = ?1 AND timestamp BETWEEN ?2 AND ?3
       AND (temperature NOT BETWEEN ?4 AND ?5 OR humidity NOT BETWEEN 0 AND ?7)`,
    [sensorId, from, to, ...temperatureRange, maxHumidity, SATURATED_HUMIDITY],
  );
}

/** Version 1 stored spot readings in place of a log. */
const moveSpotReadings: JobStep<null, null> = {
  async runSlice(sql) {
    const [device] = await sql.queryRows<{ id: number }>(
      "SELECT id FROM sensor WHERE first_record_at IS NOT NULL AND id IN (SELECT owner_id FROM sensor) LIMIT 1",
    );
    if (!device) return null;
    const page = await readRecordPage(sql, device.id, ALL_TIME);
    await addSpotReadings(sql, device.id, convertColumnsToRecords(page));
    await removeRecords(sql, device.id, getEnclosingSpan(page.timestamps));
    return { cursor: null, fraction: 0 };
  },
};

export const HISTORY_MIGRATION_STEPS: JobStep<null>[] = [
  createSummaryRebuildStep(clearImpossibleValues),
  moveSpotReadings,
];
