import { useTranslation } from "react-i18next";
import { TaskProgress } from "@/components/common/TaskProgress";
import { AppButton } from "@/components/ui/AppButton";
import { ErrorText } from "@/components/ui/ErrorText";
import type { Task } from "@/hooks/common/useTask";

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
  return (
    <>
      {task.isRunning && (
        <TaskProgress
          label={t("export.preparing")}
          fraction={task.fraction}
          onCancel={task.cancelTask}
        />
      )}
      {blockingMessage ? <ErrorText message={blockingMessage} /> : null}
      <AppButton
        label={t("export.shareCsv")}
        icon="share-outline"
        onPress={onShare}
        isBusy={task.isRunning}
        isDisabled={Boolean(blockingMessage)}
      />
    </>
  );
}
