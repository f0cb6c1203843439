import { useFacade } from "@/contexts/FacadeContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useTask } from "@/hooks/common/useTask";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

export type BackupControl = ReturnType<typeof useBackup>;

export function useBackup() {
  const { backups } = useFacade();
  const task = useTask();
  /** Holds the time of the backup that the user is asked about. */
  const savedDialog = useDialog<UnixSeconds>();

  return {
    task,
    savedDialog,
    createBackup: () =>
      task.runTask(async (control) =>
        savedDialog.openDialog(await backups.shareBackup(control)),
      ),
    async confirmSaved(createdAt: UnixSeconds): Promise<void> {
      await backups.confirmBackupSaved(createdAt);
      savedDialog.closeDialog();
    },
  };
}
