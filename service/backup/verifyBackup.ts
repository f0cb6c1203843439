import type { TaskControl } from "@/types/common/task.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { createSliceTimer } from "@/utils/async/sliceTimer";
import { BackupTotals } from "./BackupTotals";
import type { InspectedBackup } from "./inspectBackup";
import { forEachBackupLine } from "./readBackup";

/** Checks every line, the checksum and the counts, and writes nothing. */
export async function verifyBackup(
  backup: InspectedBackup,
  { signal, onProgress }: TaskControl,
): Promise<void> {
  const totals = new BackupTotals();
  // File reads are synchronous on a phone.
  const yieldIfDue = createSliceTimer();
  await forEachBackupLine(backup, async ({ bytes, items, readFraction }) => {
    totals.addLine(bytes, items);
    onProgress(readFraction);
    await yieldIfDue();
    assertNotAborted(signal);
  });

  const { version, sensorCount, recordCount } = backup.header;
  const { entryCount, byteLength, crc32 } = backup.trailer;
  const mismatch = totals.findMismatch({
    byteLength,
    crc32,
    // Version 1 counted before it wrote, and a download could add records meanwhile.
    ...(version > 1 && { sensorCount, recordCount, entryCount }),
  });
  if (mismatch) throw new AppError("backupDamaged", mismatch);
}
