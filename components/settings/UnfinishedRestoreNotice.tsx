import { Dialog } from "@/components/common/Dialog";
import { Notice } from "@/components/common/Notice";
import { AppButton } from "@/components/ui/AppButton";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useLongTask } from "@/hooks/common/useLongTask";
import { useAppSelector } from "@/store/appStore";

/** Warns while a restore runs, and after one that was cancelled, failed or was killed, here or on a restored phone. */
export function UnfinishedRestoreNotice() {
  const { t, formatter } = useLocalization();
  const { backups } = useFacade();
  const skipDialog = useDialog<true>();
  const { task } = useLongTask("restore");
  const backup = useAppSelector((state) => state.unfinishedRestores.at(0));
  if (!backup) return null;
  const message = t("report.caveat.unfinishedRestore");
  if (task?.status === "running")
    return <Notice tone="warning" message={message} />;
  const advice = t("backup.restoreAgain", {
    time: formatter.formatDateTime(backup.createdAt),
  });
  return (
    <>
      <Notice tone="warning" message={`${message}\n${advice}`}>
        <AppButton
          variant="outlined"
          label={t("backup.skipRest")}
          onPress={() => skipDialog.openDialog(true)}
        />
      </Notice>
      {skipDialog.item && (
        <Dialog
          title={t("backup.skipTitle")}
          message={t("backup.skipMessage")}
          confirmLabel={t("backup.skipConfirm")}
          isDestructive
          onConfirm={() =>
            backups.skipRestore(backup).then(skipDialog.closeDialog)
          }
          onCancel={skipDialog.closeDialog}
        />
      )}
    </>
  );
}
