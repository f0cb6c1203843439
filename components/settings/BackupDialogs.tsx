import { Dialog } from "@/components/common/Dialog";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { BackupControl } from "@/hooks/settings/useBackup";
import type { RestoreControl } from "@/hooks/settings/useRestore";
import { RestoreDialog } from "./RestoreDialog";

interface BackupDialogsProps {
  backup: BackupControl;
  restore: RestoreControl;
}

/** The question after a backup was shared, and the one before a restore. */
export function BackupDialogs({ backup, restore }: BackupDialogsProps) {
  const { t } = useLocalization();
  const { pickedBackup } = restore;
  const { item: unconfirmedAt, closeDialog } = backup.savedDialog;
  return (
    <>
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
        <RestoreDialog backup={pickedBackup} restore={restore} />
      )}
    </>
  );
}
