import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import type { Task } from "@/hooks/common/useTask";
import { ErrorNotice } from "./ErrorNotice";
import { Notice } from "./Notice";
import { TaskProgress } from "./TaskProgress";

interface ShareCsvFooterProps {
  task: Task;
  blockingMessage?: string | null;
  onShare(): void;
}

export function ShareCsvFooter({
  task,
  blockingMessage,
  onShare,
}: ShareCsvFooterProps) {
  const { t } = useTranslation();
  // The button keeps its position while busy, so that a double tap cannot land on Cancel.
  return (
    <>
      {task.isRunning && (
        <TaskProgress
          label={t("export.preparing")}
          fraction={task.fraction}
          onCancel={task.cancelTask}
        />
      )}
      <ErrorNotice error={task.error} />
      {blockingMessage && !task.error ? (
        <Notice tone="warning" message={blockingMessage} />
      ) : null}
      <Button
        label={t("export.shareCsv")}
        icon="share-outline"
        onPress={onShare}
        isBusy={task.isRunning}
      />
    </>
  );
}
