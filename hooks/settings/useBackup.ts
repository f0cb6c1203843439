import { useState } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useTask } from "@/hooks/common/useTask";
import type { PickedBackup } from "@/service/facade/backup.facade";

type BackupStep =
  | { name: "idle" | "creating" | "picking" | "restoring" }
  | { name: "confirming"; backup: PickedBackup }
  | { name: "restored"; addedCount: number };

export function useBackup() {
  const { backups } = useFacade();
  const task = useTask();
  const [step, setStep] = useState<BackupStep>({ name: "idle" });

  return {
    task,
    step,
    createBackup: () =>
      task.runTask((control) => {
        setStep({ name: "creating" });
        return backups.shareBackup(control);
      }),
    pickBackup: () =>
      task.runTask(async () => {
        setStep({ name: "picking" });
        const backup = await backups.pickBackup();
        setStep(backup ? { name: "confirming", backup } : { name: "idle" });
      }),
    restoreBackup: ({ file }: PickedBackup) =>
      task.runTask(async (control) => {
        setStep({ name: "restoring" });
        setStep({
          name: "restored",
          addedCount: await backups
            .restoreBackup(file, control)
            .finally(file.closeFile),
        });
      }),
    dismissBackup({ file }: PickedBackup): void {
      setStep({ name: "idle" });
      file.closeFile();
    },
  };
}
