import { buf as computeCrc32 } from "crc-32";
import { sum } from "d3-array";
import * as v from "valibot";
import { ALL_TIME } from "@/constants/time";
import { readLimitChanges } from "@/service/database/limit.queries";
import { countNotes, readNotes } from "@/service/database/note.queries";
import { readSetting } from "@/service/database/setting.queries";
import {
  forEachExcludedPage,
  forEachRecordPage,
} from "@/service/history/pagination";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  preferencesSchema,
  profileSchema,
  type BackupEntry,
} from "./backupFormat";

const NOTES_PER_ENTRY = 200;

/** Streams all sensors, histories, limits, notes and preferences as JSON lines. */
export async function writeBackup(
  { database, registry }: StorageContext,
  writeBytes: (bytes: Uint8Array) => void,
  onProgress: TaskControl["onProgress"],
): Promise<void> {
  const { runRead } = database;
  const sensors = registry.sensors.getValue();
  const recordCount = sum(sensors, (sensor) => sensor.history.recordCount);
  let byteLength = 0;
  let checksum = 0;
  let writtenRecordCount = 0;

  function writeEntry(entry: BackupEntry) {
    const bytes = encodeUtf8(`${JSON.stringify(entry)}\n`);
    byteLength += bytes.length;
    checksum = computeCrc32(bytes, checksum);
    writeBytes(bytes);
  }

  writeEntry({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    type: "header",
    createdAt: getCurrentTime(),
    sensorCount: sensors.length,
    recordCount,
    noteCount: await runRead(countNotes),
    preferences: v.parse(
      preferencesSchema,
      (await runRead((sql) => readSetting(sql, "preferences"))) ?? {},
    ),
  });

  for (const sensor of sensors) {
    writeEntry({
      type: "sensor",
      keys: sensor.keys,
      profile: v.parse(profileSchema, sensor),
      isSpotData: sensor.history.isSpotData,
      limitChanges: await runRead((sql) => readLimitChanges(sql, sensor.id)),
    });
    const notes = await runRead((sql) => readNotes(sql, sensor.id, ALL_TIME));
    for (let index = 0; index < notes.length; index += NOTES_PER_ENTRY) {
      writeEntry({
        type: "notes",
        notes: notes.slice(index, index + NOTES_PER_ENTRY),
      });
    }
    // Written first: a pending record that a download dates meanwhile is then in one of the two.
    await forEachExcludedPage(runRead, sensor.id, async (records) =>
      writeEntry({ type: "excluded", records }),
    );
    await forEachRecordPage(runRead, sensor.id, async (columns) => {
      writeEntry({ type: "records", columns });
      writtenRecordCount += columns.timestamps.length;
      onProgress(writtenRecordCount / recordCount);
    });
  }
  writeEntry({ type: "trailer", byteLength, crc32: checksum >>> 0 });
}
