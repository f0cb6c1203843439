import { useEffect } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useLogFile } from "@/hooks/import/useLogFile";
import { useAppSelector } from "@/store/appStore";
import type { ScreenProps } from "@/types/common/navigation.types";
import { ImportForm } from "./ImportForm";
import { ImportResult } from "./ImportResult";
import { ImportStart } from "./ImportStart";

export function ImportScreen({ route }: ScreenProps<"Import">) {
  const { tasks } = useFacade();
  const logFile = useLogFile();
  const { file, inspection, inspectionTask, pickAction } = logFile;
  const outcome = useAppSelector(({ tasks: { import: task } }) =>
    task?.status === "finished" ? task.result : null,
  );
  // An import that ends after the user has left keeps its outcome for their next visit.
  useEffect(() => () => tasks.dismissTask("import"), [tasks]);

  function pickFile(): void {
    tasks.dismissTask("import");
    pickAction.runAction();
  }

  if (outcome) return <ImportResult outcome={outcome} onPickFile={pickFile} />;
  if (
    file &&
    (inspectionTask.isRunning || inspection.preview || inspection.error)
  )
    return (
      <ImportForm
        file={file}
        logFile={logFile}
        originId={route.params?.placeId}
        onPickFile={pickFile}
      />
    );
  return <ImportStart logFile={logFile} onPickFile={pickFile} />;
}
