import { Notice } from "@/components/common/Notice";
import { TaskProgress } from "@/components/common/TaskProgress";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { RestoreOutcome } from "@/types/backup/backup.types";
import type { TaskState } from "@/types/common/task.types";

interface RestoreStatusProps {
  task: TaskState<RestoreOutcome>;
  onCancel(): void;
}

export function RestoreStatus({ task, onCancel }: RestoreStatusProps) {
  const { t, formatter } = useLocalization();
  if (task.status === "running")
    return (
      <TaskProgress
        label={t(
          task.isCancelling ? "download.cancelling" : "backup.restoring",
        )}
        fraction={task.fraction}
        onCancel={onCancel}
      />
    );
  if (task.status === "failed") return null;
  if (task.status === "cancelled")
    return (
      <Notice
        tone="warning"
        title={t("backup.stopped")}
        message={t("backup.nothingRestored")}
      />
    );

  const { isComplete, addedRecordCount, restoredSensorCount, sensorCount } =
    task.result;
  const added = t("download.added", { count: addedRecordCount });
  if (isComplete)
    return <Notice tone="good" title={t("backup.restored")} message={added} />;
  const remainder = t("backup.partlyRestored", {
    restored: formatter.formatCount(restoredSensorCount),
    total: formatter.formatCount(sensorCount),
  });
  return (
    <Notice
      tone="warning"
      title={t("backup.stopped")}
      message={`${added}\n${remainder}`}
    />
  );
}
