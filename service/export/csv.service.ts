import { sum } from "d3-array";
import { CSV_MIME_TYPE } from "@/constants/export";
import {
  COARSEST_RESOLUTION,
  readBuckets,
} from "@/service/statistics/bucketReader";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import type { CsvRequest } from "@/types/export/export.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { FileService } from "@/types/platform/services.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { createCsvEncoder } from "./csvEncoder";
import { streamCsvRows } from "./csvRows";
import { buildFileName } from "./fileName";
import { shareGeneratedFile } from "./shareGeneratedFile";
import { shareSetAsideCsv } from "./shareSetAsideCsv";

export function createCsvService(storage: StorageContext, files: FileService) {
  const { database, registry, preferences } = storage;

  function countRecords(
    sensors: StoredSensor[],
    span: TimeSpan,
  ): Promise<number> {
    return database.runRead(async (sql) => {
      let recordCount = 0;
      for (const { history } of sensors) {
        recordCount += sum(
          await readBuckets(sql, history, span, COARSEST_RESOLUTION),
          (bucket) => bucket.recordCount,
        );
      }
      return recordCount;
    });
  }

  return {
    countRecords: (sensorIds: number[], span: TimeSpan) =>
      countRecords(registry.getSensors(sensorIds), span),

    /** Writes the records in time order and opens the share sheet. Rejects with `emptyRange` when there are none. */
    async shareCsv(
      request: CsvRequest,
      { signal, onProgress }: TaskControl,
    ): Promise<void> {
      const { span } = request;
      const sensors = registry.getSensors(request.sensorIds);
      const totalCount = await countRecords(sensors, span);
      if (totalCount === 0)
        throw new AppError(
          "emptyRange",
          `No records between from=${span.from} and to=${span.to}`,
        );

      const encoder = createCsvEncoder(request);
      let writtenCount = 0;
      await shareGeneratedFile(files, {
        fileName: buildFileName(sensors, request.siteName, span, "csv"),
        mimeType: CSV_MIME_TYPE,
        signal,
        async generateContent(writeBytes) {
          writeBytes(encodeUtf8(encoder.header + encoder.newline));
          await streamCsvRows(database, sensors, span, encoder, (rows) => {
            writeBytes(
              encodeUtf8(rows.join(encoder.newline) + encoder.newline),
            );
            writtenCount += rows.length;
            onProgress(writtenCount / totalCount);
          });
        },
      });
    },

    shareSetAsideCsv: (sensorId: number, control: TaskControl) =>
      shareSetAsideCsv(storage, files, sensorId, control),
  };
}
