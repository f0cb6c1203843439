import type { ReactNode } from "react";
import { TaskProgress } from "@/components/common/TaskProgress";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { ErrorText } from "@/components/ui/ErrorText";
import { PROGRESS_DELAY_MS } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useHasElapsed } from "@/hooks/common/useHasElapsed";
import { useLongTask } from "@/hooks/common/useLongTask";
import type { Task } from "@/hooks/common/useTask";
import type { ErrorInfo } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";

interface InspectionProgressProps {
  task: Task;
}

function InspectionProgress({ task }: InspectionProgressProps) {
  const label = useLocalization().t("fileImport.reading");
  return useHasElapsed(PROGRESS_DELAY_MS) ? (
    <TaskProgress
      label={label}
      fraction={task.fraction}
      onCancel={task.cancelTask}
    />
  ) : (
    <AppButton label={label} isBusy onPress={task.cancelTask} />
  );
}

interface ImportFooterProps {
  inspectionTask: Task;
  /** Why a file could not be picked, or an import not started. */
  error: ErrorInfo | null;
  /** The main button, shown while nothing runs. */
  children: ReactNode;
}

export function ImportFooter({
  inspectionTask,
  error,
  children,
}: ImportFooterProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { task, cancelTask } = useLongTask("import");
  if (inspectionTask.isRunning)
    return <InspectionProgress task={inspectionTask} />;
  if (task?.status === "running")
    return (
      <TaskProgress
        label={t(
          task.isCancelling ? "download.cancelling" : "fileImport.importing",
        )}
        fraction={task.fraction}
        onCancel={cancelTask}
      />
    );

  const shownError = error ?? (task?.status === "failed" ? task.error : null);
  return (
    <>
      {task?.status === "cancelled" && (
        <AppText variant="label">{t("fileImport.notImported")}</AppText>
      )}
      {shownError && (
        <ErrorText
          message={describeError(shownError, localization)}
          isInFooter
        />
      )}
      {children}
    </>
  );
}
