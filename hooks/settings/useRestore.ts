import { useEffect } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useAction } from "@/hooks/common/useAction";
import { useDialog } from "@/hooks/common/useDialog";
import { useLongTask } from "@/hooks/common/useLongTask";
import type { PickedBackup, RestoreOptions } from "@/types/backup/backup.types";

export type RestoreControl = ReturnType<typeof useRestore>;

export function useRestore() {
  const { backups, tasks } = useFacade();
  const { task, cancelTask, dismissTask } = useLongTask("restore");
  const {
    item: pickedBackup,
    openDialog,
    closeDialog,
  } = useDialog<PickedBackup>();
  const { runAction, error } = useAction((step: () => Promise<unknown>) =>
    step(),
  );

  // A restore that ends after the user has left keeps its outcome for their next visit.
  useEffect(() => () => tasks.dismissTask("restore"), [tasks]);

  return {
    task,
    pickedBackup,
    /** The task's own error outlives the screen. The action's covers a restore that never started. */
    error: task?.status === "failed" ? task.error : error,
    pickBackup: () =>
      runAction(async () => {
        dismissTask();
        const backup = await backups.pickBackup();
        if (backup) openDialog(backup);
      }),
    startRestore(backup: PickedBackup, options: RestoreOptions): void {
      closeDialog();
      runAction(() => backups.restoreBackup(backup, options));
    },
    discardBackup({ file }: PickedBackup): void {
      closeDialog();
      file.closeFile();
    },
    cancelRestore: cancelTask,
  };
}
