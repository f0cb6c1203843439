import type { TaskControl } from "@/types/common/task.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { waitForDelay } from "@/utils/async/timeout";
import { BackupTotals } from "./BackupTotals";
import type { InspectedBackup } from "./inspectBackup";
import { forEachBackupLine } from "./readBackup";

/** File reads are synchronous on a phone, so the event loop gets a turn after this many bytes. */
const BYTES_PER_YIELD = 250_000;

/** Checks every line, the checksum and the counts, and writes nothing. */
export async function verifyBackup(
  backup: InspectedBackup,
  { signal, onProgress }: TaskControl,
): Promise<void> {
  const totals = new BackupTotals();
  let nextYieldAt = 0;
  await forEachBackupLine(backup, async ({ bytes, items, readFraction }) => {
    totals.addLine(bytes, items);
    if (totals.values.byteLength < nextYieldAt) return;
    nextYieldAt = totals.values.byteLength + BYTES_PER_YIELD;
    onProgress(readFraction);
    await waitForDelay(0);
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
