import { Notice } from "@/components/common/Notice";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useLongTask } from "@/hooks/common/useLongTask";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";

/** Warns while a restore runs, and after one that was cancelled, failed or was killed, here or on a restored phone. */
export function UnfinishedRestoreNotice() {
  const { t, formatter } = useLocalization();
  const { preferences, updatePreferences } = useStoredPreferences();
  const { task } = useLongTask("restore");
  const backup = preferences.unfinishedRestores.at(0);
  if (!backup) return null;
  const message = t("report.caveat.unfinishedRestore");
  if (task?.status === "running")
    return <Notice tone="warning" message={message} />;
  const advice = t("backup.restoreAgain", {
    time: formatter.formatDateTime(backup.createdAt),
  });
  return (
    <Notice tone="warning" message={`${message}\n${advice}`}>
      <AppButton
        variant="outlined"
        label={t("backup.skipRest")}
        onPress={() =>
          updatePreferences({
            unfinishedRestores: preferences.unfinishedRestores.slice(1),
          })
        }
      />
    </Notice>
  );
}
