import { ProgressBar } from "@/components/ui/ProgressBar";
import { PROGRESS_DELAY_MS } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useHasElapsed } from "@/hooks/common/useHasElapsed";
import { useAppSelector } from "@/store/appStore";

function DelayedProgressBar() {
  const { t } = useLocalization();
  const isDue = useHasElapsed(PROGRESS_DELAY_MS);
  const fraction = useAppSelector(({ tasks: { deletion } }) =>
    isDue && deletion?.status === "running" ? deletion.fraction : null,
  );
  if (fraction === null) return null;
  return <ProgressBar label={t("forgetSensor.deleting")} fraction={fraction} />;
}

/** Renders nothing unless a deletion is running. A deletion cannot be cancelled. */
export function DeletionProgress() {
  const isRunning = useAppSelector(
    (state) => state.tasks.deletion?.status === "running",
  );
  return isRunning && <DelayedProgressBar />;
}
