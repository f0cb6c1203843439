import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stack";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";

export function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap={0}>
      <IconButton
        icon="walk-outline"
        label={t("round.title")}
        onPress={() => navigation.navigate("Round")}
      />
      <IconButton
        icon="file-tray-full-outline"
        label={t("saved.title")}
        onPress={() => navigation.navigate("SavedData")}
      />
      <IconButton
        icon="settings-outline"
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </Row>
  );
}
