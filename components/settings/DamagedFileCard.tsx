import { useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";
import { showSuccessToast } from "@/hooks/common/feedback";

/** Renders nothing unless a recovery has left a damaged file. */
export function DamagedFileCard() {
  const { t } = useLocalization();
  const platform = usePlatform();
  const [hasDamagedFiles, setHasDamagedFiles] = useState(
    platform.hasDamagedFiles,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteFiles(): Promise<void> {
    await platform.deleteDamagedFiles();
    setHasDamagedFiles(false);
    showSuccessToast(t("damagedFile.deleted"));
  }

  if (!hasDamagedFiles) return null;
  return (
    <AppCard title={t("damagedFile.title")}>
      <AppText variant="detail" isMuted>
        {t("damagedFile.hint")}
      </AppText>
      <AppButton
        variant="outlined"
        label={t("damagedFile.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t("damagedFile.confirmTitle")}
          message={t("damagedFile.confirmMessage")}
          confirmLabel={t("saved.delete")}
          isDestructive
          onConfirm={deleteFiles}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </AppCard>
  );
}
