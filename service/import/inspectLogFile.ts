import { min, sort } from "d3-array";
import type { TaskControl } from "@/types/common/task.types";
import type { LogOptions } from "@/types/import/logFile.types";
import type { LogPreview } from "@/types/import/logPreview.types";
import type { InputFile } from "@/types/platform/services.types";
import { hasErrorCode } from "@/utils/async/appError";
import { planRead } from "./preview/planRead";
import { assertReadable, summarizeLog } from "./preview/summarizeLog";
import { createOffsetLookup } from "./rows/zoneOffsets";
import { createSlicedFile } from "./text/slicedFile";

/**
 * Reads a logger's text export in bounded memory, and describes what an import would get.
 * To answer a question or change a choice, call it again with that option set. Rejects with
 * `logRefused` when the file cannot be read safely. The caller closes the file.
 */
export async function inspectLogFile(
  inputFile: InputFile,
  options: LogOptions,
  control: TaskControl,
): Promise<LogPreview> {
  const file = createSlicedFile(inputFile);
  const draft = await planRead(file, options, control.signal);
  let { plan } = draft;
  let summary = await summarizeLog(file, plan, control);
  if (summary.headingIndexes.length < plan.headingIndexes.length) {
    plan = { ...plan, headingIndexes: summary.headingIndexes };
    summary = await summarizeLog(file, plan, control);
  }

  const questions = new Set(draft.questions);
  const doubtfulColumn = summary.groupColumn;
  if (doubtfulColumn) {
    const deviceIndexes = sort([...plan.deviceIndexes, doubtfulColumn.index]);
    const splitPlan = { ...plan, deviceIndexes };
    try {
      summary = await summarizeLog(file, splitPlan, control);
      plan = splitPlan;
    } catch (error) {
      // A suggestion must not refuse the file before the user can answer.
      if (!hasErrorCode(error, "logRefused")) throw error;
    }
    questions.add("deviceColumn");
  }
  if (!options.timeZone) {
    if (summary.isZoneDoubtful) questions.add("timeZone");
    if (summary.skipped.some(({ cause }) => cause === "missingHour")) {
      // A logger that writes a skipped hour has probably kept the offset at which it was started.
      const startTime = min(summary.channels, ({ span }) => span.from) ?? 0;
      const offsetSeconds = createOffsetLookup(plan.timeZone)(startTime);
      plan = { ...plan, timeZone: { kind: "fixed", offsetSeconds } };
      summary = await summarizeLog(file, plan, control);
      questions.add("timeZone");
    }
  }
  if (!summary.isZoneUsed) questions.delete("timeZone");
  // Rows that conflict now may belong to the devices of the next column in question.
  if (!summary.groupColumn) assertReadable(summary);

  return {
    ...draft,
    plan,
    channels: summary.channels,
    questions: [...questions],
    doubtfulColumn,
    ignoredColumns: draft.ignoredColumns.filter(
      (name) => name !== doubtfulColumn?.name,
    ),
    timeZone: summary.isZoneUsed ? plan.timeZone : null,
  };
}
