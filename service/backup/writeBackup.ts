import { sum } from "d3-array";
import * as v from "valibot";
import { readPendingQueues } from "@/service/database/job.queries";
import { generateRandomIds } from "@/service/database/places/logbook.queries";
import {
  readSensorIds,
  readSensorRows,
} from "@/service/database/sensors/sensor.queries";
import {
  readSetting,
  readUnfinishedRestores,
  writeSetting,
} from "@/service/database/setting.queries";
import type { StorageContext } from "@/service/storageContext";
import type { Section } from "@/types/backup/section.types";
import type { TaskControl } from "@/types/common/task.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  sensorSchema,
  type BackupHeader,
  type BackupTrailer,
} from "./backupFormat";
import type { BackupItem } from "./backupItem.types";
import { SECTIONS_BY_KIND, SHARED_SECTIONS } from "./backupSections";
import { BackupTotals, LINE_END } from "./BackupTotals";

interface BackupOutput extends Pick<TaskControl, "onProgress"> {
  writeBytes(bytes: Uint8Array): void;
}

async function ensureInstallationId(sql: SqlConnection): Promise<void> {
  if (await readSetting(sql, "installationId")) return;
  const [installationId] = await generateRandomIds(sql, 1);
  await writeSetting(sql, "installationId", installationId);
}

async function readOrigin(sql: SqlConnection) {
  return {
    installationId: await readSetting(sql, "installationId"),
    unfinishedRestores: await readUnfinishedRestores(sql),
  };
}

async function readSensors(sql: SqlConnection) {
  const deviceIds = await readSensorIds(sql, "device");
  const fileIds = await readSensorIds(sql, "file");
  const rows = await readSensorRows(sql, [...deviceIds, ...fileIds]);
  const recordCount = sum(
    rows,
    (row) => row.history.recordCount + (row.spotHistory?.recordCount ?? 0),
  );
  return {
    sensors: rows.map((row) =>
      v.parse(sensorSchema, {
        ...row,
        type: "sensor",
        profile: row,
        hasUnfinishedDownload: row.unfinishedJob !== null,
      }),
    ),
    counts: { sensorCount: deviceIds.length, recordCount },
  };
}

async function forEachPage<Scope>(
  database: Database,
  section: Section<Scope>,
  scope: Scope,
  handlePage: (page: unknown) => void,
): Promise<void> {
  const readPage = (cursor: unknown) =>
    database.runRead((sql) => section.readPage(sql, scope, cursor));
  for (
    let next = await readPage(null);
    next;
    next = await readPage(next.cursor)
  ) {
    // A page that a restore would refuse must fail now, while the data still exists.
    v.assert(section.schema, next.page);
    handlePage(next.page);
  }
}

async function writeLines(
  { database }: StorageContext,
  { writeBytes, onProgress }: BackupOutput,
): Promise<void> {
  const { sensors, counts } = await database.runRead(readSensors);
  const totals = new BackupTotals();

  function writeLine(line: object, ...items: BackupItem[]): void {
    const bytes = encodeUtf8(JSON.stringify(line));
    totals.addLine(bytes, items);
    writeBytes(bytes);
    writeBytes(LINE_END);
    onProgress(totals.values.recordCount / Math.max(1, counts.recordCount));
  }

  writeLine({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    type: "header",
    createdAt: getCurrentTime(),
    ...counts,
    ...(await database.runRead(readOrigin)),
  } satisfies BackupHeader);
  for (const sensor of sensors) {
    writeLine(sensor, sensor);
    for (const section of SECTIONS_BY_KIND[sensor.kind])
      await forEachPage(database, section, { sensorId: sensor.id }, (page) =>
        writeLine(
          { type: section.type, page },
          { type: "sensorPage", section, page },
        ),
      );
  }
  for (const section of SHARED_SECTIONS)
    await forEachPage(
      database,
      section,
      { getLocalSensorId: (id) => id, renumberEntry: (entry) => entry },
      (page) =>
        writeLine(
          { type: section.type, page },
          { type: "sharedPage", section, page },
        ),
    );

  const mismatch = totals.findMismatch(counts);
  if (mismatch) throw new AppError("unexpected", `The backup has ${mismatch}`);
  const { entryCount, byteLength, crc32 } = totals.values;
  writeLine({
    type: "trailer",
    entryCount,
    byteLength,
    crc32,
  } satisfies BackupTrailer);
}

/** Streams one consistent state of the database as JSON lines. Other writes wait until it ends. */
export async function writeBackup(
  storage: StorageContext,
  output: BackupOutput,
): Promise<void> {
  const { database, jobs } = storage;
  await database.runTransaction(ensureInstallationId);
  for (let isWritten = false; !isWritten;) {
    // A job that is under way may have moved only a part of its records.
    await jobs.runAllQueues();
    isWritten = await database.runWithoutWrites(async () => {
      if ((await database.runRead(readPendingQueues)).length > 0) return false;
      await writeLines(storage, output);
      return true;
    });
  }
}
