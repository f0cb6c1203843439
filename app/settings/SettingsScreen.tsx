import { useState } from "react";
import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { SensorMatchDialog } from "@/components/sensor/SensorMatchDialog";
import { SensorMatchNotice } from "@/components/sensor/SensorMatchNotice";
import { AboutCard } from "@/components/settings/AboutCard";
import { BackupCard } from "@/components/settings/BackupCard";
import { BackupDialogs } from "@/components/settings/BackupDialogs";
import { DamagedFileCard } from "@/components/settings/DamagedFileCard";
import { DeleteDamagedFileDialog } from "@/components/settings/DeleteDamagedFileDialog";
import { DisplayCard } from "@/components/settings/DisplayCard";
import { ForgetPasswordsDialog } from "@/components/settings/ForgetPasswordsDialog";
import { PrivacyCard } from "@/components/settings/PrivacyCard";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useSensorMatches } from "@/hooks/sensor/useSensorMatches";
import { useBackup } from "@/hooks/settings/useBackup";
import { useRestore } from "@/hooks/settings/useRestore";

export function SettingsScreen() {
  const { t } = useLocalization();
  const { matchCount, reviewMatches, matchDialog } = useSensorMatches();
  const backup = useBackup();
  const restore = useRestore();
  const [hasDamagedFiles, setHasDamagedFiles] = useState(
    usePlatform().hasDamagedFiles,
  );
  const deleteDialog = useDialog<"passwords" | "damagedFiles">();
  return (
    <ScrollScreen>
      <BackupCard backup={backup} restore={restore} />
      <SensorMatchNotice matchCount={matchCount} onReview={reviewMatches} />
      <DisplayCard />
      <PrivacyCard
        onForgetPasswords={() => deleteDialog.openDialog("passwords")}
      />
      {hasDamagedFiles && (
        <DamagedFileCard
          onDelete={() => deleteDialog.openDialog("damagedFiles")}
        />
      )}
      <AboutCard />
      <Notice tone="neutral" message={t("common.noAlarmNotice")} />
      <BackupDialogs backup={backup} restore={restore} />
      {deleteDialog.item === "passwords" && (
        <ForgetPasswordsDialog onClose={deleteDialog.closeDialog} />
      )}
      {deleteDialog.item === "damagedFiles" && (
        <DeleteDamagedFileDialog
          onDeleted={() => setHasDamagedFiles(false)}
          onClose={deleteDialog.closeDialog}
        />
      )}
      {matchDialog.item && (
        <SensorMatchDialog
          matches={matchDialog.item}
          onClose={matchDialog.closeDialog}
        />
      )}
    </ScrollScreen>
  );
}
