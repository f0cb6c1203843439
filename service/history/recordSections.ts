import { ALL_TIME } from "@/constants/time";
import { readSpotHistoryInfo } from "@/service/database/records/historyInfo.queries";
import { readRecordPage } from "@/service/database/records/record.queries";
import type { SensorSection } from "@/types/backup/section.types";
import type {
  HistoryRecord,
  RecordColumns,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";
import { recordColumnsSchema } from "@/utils/validation/storedDataSchemas";
import { addSpotReadings } from "./spotReadings";
import { writeRecords } from "./writeRecords";

type RecordSection = SensorSection<RecordColumns, UnixSeconds>;

/** Returns a section that reads a history in time order. */
export function createRecordSection(
  type: string,
  mergeRecords: (
    sql: SqlConnection,
    sensorId: number,
    records: HistoryRecord[],
  ) => Promise<unknown>,
): RecordSection {
  return {
    type,
    schema: recordColumnsSchema,
    async readPage(sql, { sensorId }, cursor) {
      const span = { from: cursor ?? ALL_TIME.from, to: ALL_TIME.to };
      const page = await readRecordPage(sql, sensorId, span);
      const lastAt = page.timestamps.at(-1);
      return lastAt === undefined ? null : { page, cursor: lastAt + 1 };
    },
    mergePage: (sql, { sensorId }, page) =>
      mergeRecords(sql, sensorId, convertColumnsToRecords(page)),
    countItems: (page) => ({ recordCount: page.timestamps.length }),
  };
}

export const FILE_RECORD_SECTION = createRecordSection(
  "fileRecords",
  writeRecords,
);

const spotRecords = createRecordSection("spotReadings", addSpotReadings);

export const SPOT_READING_SECTION: RecordSection = {
  ...spotRecords,
  async readPage(sql, { sensorId }, cursor) {
    const spotHistory = await readSpotHistoryInfo(sql, sensorId);
    return spotHistory && spotRecords.readPage(sql, spotHistory, cursor);
  },
};
