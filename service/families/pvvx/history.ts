import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { HistorySource, LogRequest } from "@/types/sensor/history.types";
import { hasErrorCode, ignoreError } from "@/utils/async/appError";
import { buildBytes } from "@/utils/binary/bytes";
import { OPCODES, parseHistoryFrame, sendCommand } from "./protocol";

const STOP_COMMAND = Uint8Array.of(OPCODES.history, 0, 0);
const MAX_RECORD_NUMBER = 0xffff;

/** Asks for the numbers from `skipCount + 1` to `lastNumber`, where 1 is the newest record. */
function encodeHistoryRequest(lastNumber: number, skipCount: number) {
  return buildBytes(5, (view) => {
    view.setUint8(0, OPCODES.history);
    view.setUint16(1, lastNumber, true);
    view.setUint16(3, skipCount, true);
  });
}

export function createHistorySource(
  channel: RequestChannel,
  willRestart: () => boolean,
): HistorySource {
  /** This round trip also drains the frames still queued from an earlier request. */
  const readClock = async () =>
    (await sendCommand(channel, "clock")).getUint32(0, true);

  /** The end marker has no number, so only another request reveals a lost last record. */
  async function hasRecordAfter(recordNumber: number, request: LogRequest) {
    await readClock();
    await channel.writeValue(
      encodeHistoryRequest(MAX_RECORD_NUMBER, recordNumber),
    );
    const frame = await channel.readNext(parseHistoryFrame, request);
    if (frame !== "end") await channel.writeValue(STOP_COMMAND);
    return frame !== "end";
  }

  /** Asks twice, since a repeated end marker can pass for the first answer. */
  async function isOldestRecord(recordNumber: number, request: LogRequest) {
    if (await hasRecordAfter(recordNumber, request)) return false;
    return !(await hasRecordAfter(recordNumber, request));
  }

  async function transferRecords(request: LogRequest): Promise<void> {
    const state = {
      sensorTime: await readClock(),
      precedesRestart: willRestart(),
      endPosition: 0,
    };
    const { from, to } = request.selectRange(state);
    const lastNumber = Math.min(-from, MAX_RECORD_NUMBER);
    let reachedNumber = Math.min(-to, lastNumber);
    request.beginTransfer(state);
    await channel.writeValue(encodeHistoryRequest(lastNumber, reachedNumber));
    for (;;) {
      const frame = await channel.readNext(parseHistoryFrame, request);
      if (frame === "end") break;
      reachedNumber = Math.max(reachedNumber, -frame.position);
      await request.writeRecords([frame]);
    }
    if (reachedNumber < -from && (await isOldestRecord(reachedNumber, request)))
      request.confirmRange({ from: -Infinity, to: -reachedNumber });
  }

  return {
    traits: { powerLoss: "clockStops", numbering: "index" },
    async requestRecords(request) {
      try {
        await transferRecords(request);
      } catch (error) {
        if (!hasErrorCode(error, "responseTimeout"))
          await channel.writeValue(STOP_COMMAND).catch(ignoreError);
        throw error;
      }
    },
  };
}
