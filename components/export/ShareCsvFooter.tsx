import type { ReactNode } from "react";
import { TaskProgress } from "@/components/common/TaskProgress";
import { AppButton } from "@/components/ui/AppButton";
import { ErrorText } from "@/components/ui/ErrorText";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Task } from "@/hooks/common/useTask";

interface ShareCsvFooterProps {
  task: Task;
  blockingMessage?: string | null;
  onShare(): void;
  /** A second button, beside the first. */
  children?: ReactNode;
}

export function ShareCsvFooter({
  task,
  blockingMessage,
  onShare,
  children,
}: ShareCsvFooterProps) {
  const { t } = useLocalization();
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
      <Row isWrapping>
        <AppButton
          label={t("export.shareCsv")}
          icon="share-outline"
          onPress={onShare}
          isBusy={task.isRunning}
          isDisabled={Boolean(blockingMessage)}
          isFlexible
        />
        {children}
      </Row>
    </>
  );
}
