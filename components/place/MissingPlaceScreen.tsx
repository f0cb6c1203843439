import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";

export function MissingPlaceScreen() {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="file-tray-outline"
        title={t("place.goneTitle")}
        message={t("place.goneMessage")}
      >
        <AppButton
          label={t("list.openSaved")}
          onPress={() => navigation.popTo("SavedData")}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
