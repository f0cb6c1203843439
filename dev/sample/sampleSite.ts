import { range } from "d3-array";
import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { LogRow } from "@/dev/simulator/scenario";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { createFridgeClimate } from "./climates";
import { listSampleLoggers, type SampleLogger } from "./sampleSensors";

const FIRST_VISIT_KEY = "sampleSite.firstVisitAt";
const MAX_RECORD_COUNT = 28_800;

/** Stored, so that records already downloaded keep their values and positions after a reload. */
function getFirstVisitTime(): number {
  const firstVisitAt =
    Number(localStorage.getItem(FIRST_VISIT_KEY)) || getCurrentTime();
  localStorage.setItem(FIRST_VISIT_KEY, String(firstVisitAt));
  return firstVisitAt;
}

function generateLog({
  climate,
  dayCount,
  logIntervalS,
}: SampleLogger): LogRow[] {
  const startTime = getFirstVisitTime() - dayCount * DAY_SECONDS;
  return range(
    startTime - (startTime % logIntervalS),
    getCurrentTime() + 1,
    logIntervalS,
  )
    .slice(-MAX_RECORD_COUNT)
    .map((time) => [time, ...climate(time)]);
}

/** The loggers of a small pharmacy, with the mix of brands that a real site collects. */
export function createSampleLoggers(): SampleLogger[] {
  const fridgeClimate = createFridgeClimate(
    getFirstVisitTime() - 48 * MINUTE_SECONDS,
  );
  return listSampleLoggers(fridgeClimate).map((logger) => {
    const [temperatureC, humidity] = logger.climate(getCurrentTime());
    return {
      ...logger,
      temperatureC,
      humidity,
      rssiNoiseDb: 1,
      log: generateLog(logger),
    };
  });
}
