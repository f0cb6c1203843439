import { Dialog } from "@/components/common/Dialog";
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
import { useBackup } from "@/hooks/settings/useBackup";
import { useRestore } from "@/hooks/settings/useRestore";
import type { PickedBackup } from "@/types/backup/backup.types";
import type { Localization } from "@/types/common/localization.types";
import { RestoreStatus } from "./RestoreStatus";
import { UnfinishedRestoreNotice } from "./UnfinishedRestoreNotice";

function describeBackup(
  { createdAt, sensorCount, recordCount, entryCount }: PickedBackup,
  { t, formatter }: Localization,
): string {
  return t("backup.confirmMessage", {
    time: formatter.formatDateTime(createdAt),
    sensors: t("common.sensors", { count: sensorCount }),
    records: t("common.records", { count: recordCount }),
    entries: t("backup.entries", { count: entryCount }),
  });
}

export function BackupCard() {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { lastBackupAt } = useStoredPreferences().preferences;
  const backup = useBackup();
  const restore = useRestore();
  const { pickedBackup } = restore;
  const { item: unconfirmedAt, closeDialog } = backup.savedDialog;
  const isBusy = backup.task.isRunning || restore.task?.status === "running";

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
      {backup.task.isRunning && (
        <TaskProgress
          label={t("backup.creating")}
          fraction={backup.task.fraction}
          onCancel={backup.task.cancelTask}
        />
      )}
      {restore.task ? (
        <RestoreStatus task={restore.task} onCancel={restore.cancelRestore} />
      ) : (
        <UnfinishedRestoreNotice />
      )}
      <ErrorNotice error={backup.task.error} />
      <ErrorNotice
        error={restore.error}
        title={restore.task && t("backup.stopped")}
      />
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
      {unconfirmedAt !== null && (
        <Dialog
          title={t("backup.savedTitle")}
          message={t("backup.savedMessage")}
          confirmLabel={t("backup.saved")}
          cancelLabel={t("backup.notSaved")}
          onConfirm={() => backup.confirmSaved(unconfirmedAt)}
          onCancel={closeDialog}
        />
      )}
      {pickedBackup && (
        <Dialog
          title={t("backup.confirmTitle")}
          message={describeBackup(pickedBackup, localization)}
          confirmLabel={t("backup.restore")}
          onConfirm={() => restore.startRestore(pickedBackup)}
          onCancel={() => restore.discardBackup(pickedBackup)}
        />
      )}
    </AppCard>
  );
}
