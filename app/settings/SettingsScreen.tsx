import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { AboutCard } from "@/components/settings/AboutCard";
import { BackupCard } from "@/components/settings/BackupCard";
import { DisplayCard } from "@/components/settings/DisplayCard";
import { PrivacyCard } from "@/components/settings/PrivacyCard";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <DisplayCard />
      <BackupCard />
      <PrivacyCard />
      <AboutCard />
      <Notice tone="neutral" message={t("common.noAlarmNotice")} />
    </ScrollScreen>
  );
}
