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

/** The progress replaces the buttons, since both would fill a small screen. */
export function ShareCsvFooter({
  task,
  blockingMessage,
  onShare,
  children,
}: ShareCsvFooterProps) {
  const { t } = useLocalization();
  if (task.isRunning)
    return (
      <TaskProgress
        label={t("export.preparing")}
        fraction={task.fraction}
        onCancel={task.cancelTask}
      />
    );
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
