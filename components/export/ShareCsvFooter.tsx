import type { ReactNode } from "react";
import { TaskProgress } from "@/components/common/TaskProgress";
import { AppButton } from "@/components/ui/AppButton";
import { ErrorText } from "@/components/ui/ErrorText";
import { Row } from "@/components/ui/Stack";
import { DOUBLE_TAP_MS } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useHasElapsed } from "@/hooks/common/useHasElapsed";
import type { Task } from "@/hooks/common/useTask";

interface ShareCsvFooterProps {
  task: Task;
  blockingMessage?: string | null;
  onShare(): void;
  /** A second button, beside the first. */
  children?: ReactNode;
}

function ExportProgress({ task }: Pick<ShareCsvFooterProps, "task">) {
  const { t } = useLocalization();
  const canCancel = useHasElapsed(DOUBLE_TAP_MS);
  return (
    <TaskProgress
      label={t("export.preparing")}
      fraction={task.fraction}
      isCancelDisabled={!canCancel}
      onCancel={task.cancelTask}
    />
  );
}

/** The progress replaces the buttons, since both would fill a small screen. */
export function ShareCsvFooter({
  task,
  blockingMessage,
  onShare,
  children,
}: ShareCsvFooterProps) {
  const { t } = useLocalization();
  if (task.isRunning) return <ExportProgress task={task} />;
  return (
    <>
      {blockingMessage ? (
        <ErrorText message={blockingMessage} isInFooter />
      ) : null}
      <Row isWrapping>
        <AppButton
          label={t("export.shareCsv")}
          icon="share-outline"
          onPress={onShare}
          isDisabled={Boolean(blockingMessage)}
          isFlexible
        />
        {children}
      </Row>
    </>
  );
}
