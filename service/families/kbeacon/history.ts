import { createProgressGuard } from "@/service/families/shared/progressGuard";
import type { HistorySource } from "@/types/sensor/family.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getRecordKey } from "@/utils/sensor/recordKey";
import { readLogInfo, readRecordPage } from "./historyMessages";
import type { SendMessage } from "./transport";

const PAGE_SIZE = 100;

/** The last received record. A full log renumbers its records, so `recordIndex` is verified before use. */
interface Checkpoint {
  recordIndex: number;
  recordKey: string;
  timestamp: UnixSeconds;
}

export function createHistorySource(
  sendMessage: SendMessage,
): HistorySource<Checkpoint> {
  /** Finds the checkpoint's record by binary search, starting at its last index. Null restarts from 0. */
  async function relocateCheckpoint(
    checkpoint: Checkpoint,
    recordCount: number,
    signal: AbortSignal,
  ) {
    let lowIndex = 0;
    let highIndex = Math.min(checkpoint.recordIndex, recordCount - 1);
    let recordIndex = highIndex;
    while (lowIndex <= highIndex) {
      const record = (
        await readRecordPage(sendMessage, recordIndex, 1, signal)
      ).records.at(0);
      if (!record) return null;
      if (getRecordKey(record) === checkpoint.recordKey)
        return { ...checkpoint, recordIndex };
      if (record.timestamp < checkpoint.timestamp) lowIndex = recordIndex + 1;
      else highIndex = recordIndex - 1;
      recordIndex = Math.floor((lowIndex + highIndex) / 2);
    }
    return null;
  }

  return {
    async transferRecords({ checkpoint: savedCheckpoint, sink, signal }) {
      const assertProgress = createProgressGuard();
      let checkpoint = savedCheckpoint;
      let receivedCount = 0;

      /** Reads pages that overlap by one record. Resolves to false when the overlap does not match. */
      async function readRemainingPages(recordCount: number): Promise<boolean> {
        for (;;) {
          const startIndex = checkpoint?.recordIndex ?? 0;
          const { records, isLastPage } = await readRecordPage(
            sendMessage,
            startIndex,
            PAGE_SIZE,
            signal,
          );
          const lastRecord = records.at(-1);
          if (
            !lastRecord ||
            (checkpoint && getRecordKey(records[0]) !== checkpoint.recordKey)
          )
            return false;

          const newRecords = checkpoint ? records.slice(1) : records;
          const recordIndex = startIndex + records.length - 1;
          checkpoint = {
            recordIndex,
            recordKey: getRecordKey(lastRecord),
            timestamp: lastRecord.timestamp,
          };
          receivedCount += newRecords.length;
          await sink.writeRecords(newRecords, checkpoint);
          if (isLastPage || newRecords.length === 0)
            return recordIndex + 1 >= recordCount;
        }
      }

      for (;;) {
        const { recordCount } = await readLogInfo(sendMessage);
        checkpoint &&= await relocateCheckpoint(
          checkpoint,
          recordCount,
          signal,
        );
        sink.setRemainingCount(
          checkpoint ? recordCount - checkpoint.recordIndex - 1 : recordCount,
        );
        if (recordCount === 0 || (await readRemainingPages(recordCount)))
          return;
        assertProgress(receivedCount);
      }
    },
  };
}
