import type { LogRecord } from "@/types/history/log.types";
import type { HistorySource } from "@/types/sensor/history.types";
import { readLogInfo, readRecordPage } from "./historyMessages";
import type { SendMessage } from "./transport";

const PAGE_SIZE = 100;

export function createHistorySource(sendMessage: SendMessage): HistorySource {
  return {
    traits: { powerLoss: "clockRestarts", numbering: "index" },
    async requestRecords(request) {
      const { recordCount, sensorTime } = await readLogInfo(sendMessage);
      const state = { sensorTime, firstPosition: 0, endPosition: recordCount };
      const { from, to } = request.selectRange(state);
      request.beginTransfer(state, to - from);

      // A full log renumbers its records whenever it adds one, so pages overlap by a record.
      let previous: LogRecord | undefined;
      for (let nextIndex = from; nextIndex < to;) {
        const startIndex = previous?.position ?? nextIndex;
        const pageSize = Math.min(PAGE_SIZE, to - startIndex);
        const page = await readRecordPage(
          sendMessage,
          startIndex,
          pageSize,
          request.signal,
        );
        if (previous && page.shift()?.sensorTime !== previous.sensorTime)
          return;
        if (page.length === 0) return;
        await request.writeRecords(page);
        previous = page.at(-1);
        nextIndex += page.length;
      }
    },
  };
}
