import { max, min } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { DATE_ORDERS } from "@/service/import/cells/dateText";
import { readRowTime } from "@/service/import/cells/timeCell";
import { forEachRowChunk } from "@/service/import/text/rowChunks";
import type { TaskControl } from "@/types/common/task.types";
import type { DateOrder } from "@/types/import/logFile.types";
import type { LogLayout, TimeColumns } from "@/types/import/logPreview.types";
import type { InputFile } from "@/types/platform/services.types";
import { floorTime } from "@/utils/time/timeSpan";
import type { Table } from "./findTables";

/** A longer step proves nothing: monthly readings would pass for daily ones. */
const MAX_MIDNIGHT_STEP_SECONDS = 6 * HOUR_SECONDS;

/** Such as "dd/mm/yyyy", "TT.MM.JJJJ" or "jj/mm/aaaa". */
const HINT_PATTERNS: Record<DateOrder, RegExp> = {
  dmy: /\b(dd?\Wmm?\W(yy|aa)|tt\Wmm\Wjj|jj\Wmm\Waa)/i,
  mdy: /\bmm?\W(dd?|tt|jj)\W(yy|aa|jj)/i,
  ymd: /(yy\Wmm?\Wdd?|jj\Wmm\Wtt|aa\Wmm\W(jj|dd))\b/i,
};

interface Trial {
  order: DateOrder;
  invalidCount: number;
  /** Date changes across which the rows continue without a jump. */
  midnightCount: number;
  previousWallTime: number;
}

function updateTrial(trial: Trial, cells: string[], time: TimeColumns): void {
  const wallTime = readRowTime(cells, time, trial.order)?.wallTime;
  if (wallTime === undefined) {
    trial.invalidCount++;
    return;
  }
  const { previousWallTime } = trial;
  if (
    Math.abs(wallTime - previousWallTime) <= MAX_MIDNIGHT_STEP_SECONDS &&
    floorTime(wallTime, DAY_SECONDS) !==
      floorTime(previousWallTime, DAY_SECONDS)
  )
    trial.midnightCount++;
  trial.previousWallTime = wallTime;
}

function selectPossible(trials: Trial[]): Trial[] {
  const fewest = min(trials, (trial) => trial.invalidCount);
  return trials.filter((trial) => trial.invalidCount === fewest);
}

function selectLikely(trials: Trial[]): Trial[] {
  const possible = selectPossible(trials);
  const most = max(possible, (trial) => trial.midnightCount);
  return possible.filter((trial) => trial.midnightCount === most);
}

/**
 * Tries every order until one is left or the file ends. It drops the orders with invalid dates, then
 * those that jump at midnight. The header's hint only breaks a tie, because it can be stale.
 */
export async function detectDateOrders(
  file: InputFile,
  layout: LogLayout,
  { preamble, headerRows }: Table,
  control: TaskControl,
): Promise<{ possible: DateOrder[]; likely: DateOrder[] }> {
  if (layout.time.format !== "text") return { possible: [], likely: ["ymd"] };
  const trials = DATE_ORDERS.map((order) => ({
    order,
    invalidCount: 0,
    midnightCount: 0,
    previousWallTime: NaN,
  }));
  await forEachRowChunk(file, layout, control, ({ rows }) => {
    for (const trial of trials)
      for (const cells of rows) updateTrial(trial, cells, layout.time);
    return selectLikely(trials).length > 1;
  });

  const likely = selectLikely(trials).map(({ order }) => order);
  const headText = [...preamble, ...headerRows].flat().join("\n");
  const hinted = likely.filter((order) => HINT_PATTERNS[order].test(headText));
  return {
    possible: selectPossible(trials).map(({ order }) => order),
    likely: hinted.length > 0 ? hinted : likely,
  };
}
