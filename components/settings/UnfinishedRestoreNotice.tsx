import { Notice } from "@/components/common/Notice";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useLongTask } from "@/hooks/common/useLongTask";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";

/** Warns while a restore runs, and after one that was cancelled, failed or was killed. */
export function UnfinishedRestoreNotice() {
  const { t } = useLocalization();
  const { preferences, updatePreferences } = useStoredPreferences();
  const { task } = useLongTask("restore");
  if (!preferences.isRestoreUnfinished) return null;
  const message = t("report.caveat.unfinishedRestore");
  if (task?.status === "running")
    return <Notice tone="warning" message={message} />;
  return (
    <Notice tone="warning" message={`${message}\n${t("backup.restoreAgain")}`}>
      <AppButton
        variant="outlined"
        label={t("backup.skipRest")}
        onPress={() => updatePreferences({ isRestoreUnfinished: false })}
      />
    </Notice>
  );
}
