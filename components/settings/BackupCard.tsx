import { ErrorNotice } from "@/components/common/ErrorNotice";
import { TaskProgress } from "@/components/common/TaskProgress";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { RowLabel } from "@/components/ui/RowLabel";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import type { BackupControl } from "@/hooks/settings/useBackup";
import type { RestoreControl } from "@/hooks/settings/useRestore";
import { RestoreStatus } from "./RestoreStatus";
import { UnfinishedRestoreNotice } from "./UnfinishedRestoreNotice";

interface BackupCardProps {
  backup: BackupControl;
  restore: RestoreControl;
}

export function BackupCard({ backup, restore }: BackupCardProps) {
  const { t, formatter } = useLocalization();
  const { lastBackupAt } = useStoredPreferences().preferences;
  const isRestoring = restore.task?.status === "running";
  const isBusy = backup.task.isRunning || isRestoring;
  const showsPartialRestore =
    restore.task?.status === "finished" && !restore.task.result.isComplete;

  return (
    <AppCard title={t("backup.title")}>
      <Row gap={12}>
        <IconBadge
          icon="backup-restore"
          tone={lastBackupAt ? "info" : "warning"}
        />
        <RowLabel
          label={t("backup.last")}
          hint={
            lastBackupAt
              ? formatter.formatDateTime(lastBackupAt)
              : t("common.never")
          }
        />
      </Row>
      <AppText variant="detail" isMuted>
        {t("backup.hint")}
      </AppText>
      {backup.task.isRunning && (
        <TaskProgress
          label={t("backup.creating")}
          fraction={backup.task.fraction}
          onCancel={backup.task.cancelTask}
        />
      )}
      {restore.task && (
        <RestoreStatus task={restore.task} onCancel={restore.cancelRestore} />
      )}
      <ErrorNotice error={backup.task.error} />
      <ErrorNotice
        error={restore.error}
        title={restore.task && t("backup.stopped")}
      />
      {!isRestoring && !showsPartialRestore && <UnfinishedRestoreNotice />}
      <Row isWrapping>
        <AppButton
          icon="share-outline"
          label={t("backup.create")}
          onPress={backup.createBackup}
          isDisabled={isBusy}
          isFlexible
        />
        <AppButton
          variant="tinted"
          icon="folder-open-outline"
          label={t("backup.restore")}
          onPress={restore.pickBackup}
          isDisabled={isBusy}
          isFlexible
        />
      </Row>
    </AppCard>
  );
}
