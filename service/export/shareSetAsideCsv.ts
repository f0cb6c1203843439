import {
  ALL_CSV_COLUMNS,
  CSV_MIME_TYPE,
  SET_ASIDE_CSV_COLUMNS,
} from "@/constants/export";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { readSetAsidePage } from "@/service/log/setAsideRecords";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import type { SetAsideRecord } from "@/types/history/evidence.types";
import type { FileService } from "@/types/platform/services.types";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { createCsvEncoder } from "./csvEncoder";
import { buildFileName } from "./fileName";
import { generateFile } from "./shareGeneratedFile";
import { createTimestampFormatter } from "./timestampFormat";

/** Shares the records that are set aside in the standard format, with the sensor's own stamps, their cause and their span. */
export async function shareSetAsideCsv(
  { database, registry, preferences }: StorageContext,
  files: FileService,
  sensorId: number,
  { signal, onProgress }: TaskControl,
): Promise<void> {
  const sensor = registry.getSensor(sensorId);
  const { header, delimiter, newline, createRowEncoder } = createCsvEncoder({
    unit: preferences.current.getValue().displayUnit,
    columns: ALL_CSV_COLUMNS,
    spreadsheet: null,
  });
  const encodeRow = createRowEncoder(sensor);
  const formatTime = createTimestampFormatter(null);

  /** A record that holds a range takes a row for each end. */
  function encodeRecord(record: SetAsideRecord): string[] {
    const { sensorTime, batteryPercent, high, doubt, span } = record;
    const earliest = span.from > 0 ? formatTime(span.from) : "";
    return (high ? [record, high] : [record]).map(
      ({ temperature, humidity }) => {
        const row = encodeRow(
          sensorTime ?? 0,
          temperature,
          humidity,
          batteryPercent,
        );
        const cells =
          sensorTime === null ? row.slice(row.indexOf(delimiter)) : row;
        return (
          [cells, doubt.cause, earliest, formatTime(span.to)].join(delimiter) +
          newline
        );
      },
    );
  }

  const now = getCurrentTime();
  const span = sensor.history.span ?? { from: now, to: now };
  // Dating between two pages would drop or repeat rows.
  const shareFile = await database.runWithoutWrites(() =>
    generateFile(files, {
      fileName: buildFileName([sensor], span, "set-aside.csv"),
      mimeType: CSV_MIME_TYPE,
      signal,
      async generateContent(writeBytes) {
        writeBytes(
          encodeUtf8(
            [header, ...SET_ASIDE_CSV_COLUMNS].join(delimiter) + newline,
          ),
        );
        for (let offset = 0; ; offset += RECORD_PAGE_SIZE) {
          const records = await database.runRead((sql) =>
            readSetAsidePage(sql, sensorId, offset, RECORD_PAGE_SIZE),
          );
          if (records.length === 0) return;
          writeBytes(encodeUtf8(records.flatMap(encodeRecord).join("")));
          onProgress((offset + records.length) / sensor.history.excludedCount);
        }
      },
    }),
  );
  await shareFile();
}
