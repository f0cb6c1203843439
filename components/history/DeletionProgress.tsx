import { ProgressBar } from "@/components/ui/ProgressBar";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useLongTask } from "@/hooks/common/useLongTask";

/** Renders nothing unless a deletion is running. A deletion cannot be cancelled. */
export function DeletionProgress() {
  const { t } = useLocalization();
  const { task } = useLongTask("deletion");
  if (task?.status !== "running") return null;
  return (
    <ProgressBar label={t("forgetSensor.deleting")} fraction={task.fraction} />
  );
}
