import { union } from "d3-array";
import { useEffect, useState } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useAction } from "@/hooks/common/useAction";
import { useTask } from "@/hooks/common/useTask";
import type { ErrorInfo } from "@/types/common/error.types";
import type { TaskControl } from "@/types/common/task.types";
import type { ImportPreview, PickedLogFile } from "@/types/import/import.types";
import type {
  GroupColumn,
  LogOptions,
  LogQuestion,
  LogTimeZone,
} from "@/types/import/logFile.types";
import {
  getErrorInfo,
  hasErrorCode,
  ignoreError,
} from "@/utils/async/appError";

export interface Inspection {
  options: LogOptions;
  /** The latest that succeeded. While `error` is set, it does not match `options`. */
  preview: ImportPreview | null;
  error: ErrorInfo | null;
  /** These two include what has been answered, so that an answer stays open to change. */
  askedQuestions: LogQuestion[];
  askedColumns: GroupColumn[];
  detectedZone: LogTimeZone | null;
}

const EMPTY_INSPECTION: Inspection = {
  options: {},
  preview: null,
  error: null,
  askedQuestions: [],
  askedColumns: [],
  detectedZone: null,
};

async function inspectWithOptions(
  file: PickedLogFile,
  previous: Inspection,
  options: LogOptions,
  control: TaskControl,
): Promise<Inspection> {
  try {
    const preview = await file.inspectFile(options, control);
    const { questions, doubtfulColumn, timeZone } = preview;
    return {
      options,
      preview,
      error: null,
      askedQuestions: [...union(previous.askedQuestions, questions)],
      askedColumns: previous.askedColumns
        .filter(({ index }) => index !== doubtfulColumn?.index)
        .concat(doubtfulColumn ?? []),
      detectedZone: options.timeZone ? previous.detectedZone : timeZone,
    };
  } catch (error) {
    if (hasErrorCode(error, "cancelled")) return previous;
    return { ...previous, options, error: getErrorInfo(error) };
  }
}

export type LogFileState = ReturnType<typeof useLogFile>;

/** Picks a file, and inspects it again whenever an option changes. */
export function useLogFile() {
  const { imports } = useFacade();
  const inspectionTask = useTask();
  const [file, setFile] = useState<PickedLogFile | null>(null);
  const [inspection, setInspection] = useState(EMPTY_INSPECTION);
  useEffect(() => () => void file?.closeFile().catch(ignoreError), [file]);

  function startInspection(
    inspected: PickedLogFile,
    previous: Inspection,
    options: LogOptions,
  ): void {
    inspectionTask.runTask(async (control) => {
      setInspection({ ...previous, options });
      setInspection(
        await inspectWithOptions(inspected, previous, options, control),
      );
    });
  }

  const pickAction = useAction(async () => {
    const picked = await imports.pickLogFile();
    if (!picked) return;
    setFile(picked);
    startInspection(picked, EMPTY_INSPECTION, {});
  });

  return {
    file,
    inspection,
    inspectionTask,
    pickAction,
    changeOptions(changes: LogOptions): void {
      if (file)
        startInspection(file, inspection, {
          ...inspection.options,
          ...changes,
        });
    },
    closeFile(): void {
      setFile(null);
      setInspection(EMPTY_INSPECTION);
    },
  };
}
