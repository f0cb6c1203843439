import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";

export function HeaderActions() {
  const { t } = useLocalization();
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
