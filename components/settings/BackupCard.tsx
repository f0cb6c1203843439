import { Dialog } from "@/components/common/Dialog";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { TaskProgress } from "@/components/common/TaskProgress";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { RowLabel } from "@/components/ui/RowLabel";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import { useBackup } from "@/hooks/settings/useBackup";
import type { BackupHeader } from "@/service/facade/backup.facade";
import type { Localization } from "@/types/common/localization.types";

function describeBackup(
  { createdAt, sensorCount, recordCount, noteCount }: BackupHeader,
  { t, formatter }: Localization,
): string {
  return t("backup.confirmMessage", {
    time: formatter.formatDateTime(createdAt),
    sensors: t("common.sensors", { count: sensorCount }),
    records: t("common.records", { count: recordCount }),
    notes: t("backup.notes", { count: noteCount }),
  });
}

export function BackupCard() {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { lastBackupAt } = useStoredPreferences().preferences;
  const { task, step, createBackup, pickBackup, restoreBackup, dismissBackup } =
    useBackup();

  return (
    <AppCard title={t("backup.title")}>
      <Row gap={12}>
        <IconBadge
          icon="backup-restore"
          tone={lastBackupAt ? "good" : "warning"}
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
      <Row isWrapping>
        <AppButton
          icon="share-outline"
          label={t("backup.create")}
          onPress={createBackup}
          isDisabled={task.isRunning}
          isFlexible
        />
        <AppButton
          variant="tinted"
          icon="folder-open-outline"
          label={t("backup.restore")}
          onPress={pickBackup}
          isDisabled={task.isRunning}
          isFlexible
        />
      </Row>
      {task.isRunning &&
        (step.name === "creating" || step.name === "restoring") && (
          <TaskProgress
            label={t(`backup.${step.name}`)}
            fraction={task.fraction}
            onCancel={task.cancelTask}
          />
        )}
      <ErrorNotice error={task.error} />
      {step.name === "restored" && (
        <Notice
          tone="good"
          title={t("backup.restored")}
          message={t("download.added", { count: step.addedCount })}
        />
      )}
      {step.name === "confirming" && (
        <Dialog
          title={t("backup.confirmTitle")}
          message={describeBackup(step.backup.header, localization)}
          confirmLabel={t("backup.restore")}
          onConfirm={() => restoreBackup(step.backup)}
          onCancel={() => dismissBackup(step.backup)}
        />
      )}
    </AppCard>
  );
}
