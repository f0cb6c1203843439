import { storeClockReading } from "@/service/log/appendToLog";
import { selectLandmarks } from "@/service/log/logPoints";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { LogPoint } from "@/types/history/log.types";
import type { HistorySource, LogState } from "@/types/sensor/history.types";
import { ignoreError } from "@/utils/async/appError";
import type { ActiveConnection } from "./establishConnection";

const REQUESTED_RECORD_COUNT = 3;

/** Reads the clock of an indexed log, with the newest stamps to place the reading by. */
async function readClock(history: HistorySource) {
  const states: (LogState & { readAtMs: number })[] = [];
  const points: LogPoint[] = [];
  const ignoreCall = () => undefined;
  await history.requestRecords({
    signal: new AbortController().signal,
    resumePoint: null,
    selectRange: ({ endPosition }) => ({
      from: endPosition - REQUESTED_RECORD_COUNT,
      to: endPosition,
    }),
    beginTransfer: (state) =>
      void states.push({ readAtMs: Date.now(), ...state }),
    writeRecords: async (records) => void points.push(...records),
    confirmRange: ignoreCall,
    reportProgress: ignoreCall,
    reportFailedCheck: ignoreCall,
  });
  const log = { traits: history.traits, landmarks: selectLandmarks(points) };
  return { log, state: states[0] };
}

/**
 * A renamed sensor restarts, and a stopping clock then loses time. A reading explains that loss.
 * Without one the next records are only uncertain, so a failure here does not fail the rename.
 */
export async function readClockAfterRename(
  registry: SensorRegistry,
  { sensorId, connection: { history } }: ActiveConnection,
): Promise<void> {
  if (history.traits.powerLoss !== "clockStops") return;
  await readClock(history)
    .then(({ log, state }) =>
      registry.updateSensors((sql) =>
        storeClockReading(sql, sensorId, log, state),
      ),
    )
    .catch(ignoreError);
}
