import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { SensorMatchDialog } from "@/components/sensor/SensorMatchDialog";
import { SensorMatchNotice } from "@/components/sensor/SensorMatchNotice";
import { AboutCard } from "@/components/settings/AboutCard";
import { BackupCard } from "@/components/settings/BackupCard";
import { DamagedFileCard } from "@/components/settings/DamagedFileCard";
import { DisplayCard } from "@/components/settings/DisplayCard";
import { PrivacyCard } from "@/components/settings/PrivacyCard";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useSensorMatches } from "@/hooks/sensor/useSensorMatches";

export function SettingsScreen() {
  const { t } = useLocalization();
  const { matchCount, reviewMatches, matchDialog } = useSensorMatches();
  return (
    <ScrollScreen>
      <DisplayCard />
      <BackupCard />
      <SensorMatchNotice matchCount={matchCount} onReview={reviewMatches} />
      <PrivacyCard />
      <DamagedFileCard />
      <AboutCard />
      <Notice tone="neutral" message={t("common.noAlarmNotice")} />
      {matchDialog.item && (
        <SensorMatchDialog
          matches={matchDialog.item}
          onClose={matchDialog.closeDialog}
        />
      )}
    </ScrollScreen>
  );
}
