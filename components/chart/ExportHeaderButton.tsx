import { useRoute } from "@react-navigation/native";
import { IconButton } from "@/components/ui/IconButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useOpenExport } from "@/hooks/chart/useChartExport";
import type { ScreenProps } from "@/types/common/navigation.types";

export function ExportHeaderButton() {
  const { t } = useLocalization();
  const { params } = useRoute<
    ScreenProps<"Chart">["route"] | ScreenProps<"Compare">["route"]
  >();
  const openExport = useOpenExport({
    placeIds: "placeIds" in params ? params.placeIds : [params.placeId],
  });
  return (
    <IconButton
      icon="share-outline"
      label={t("common.export")}
      onPress={openExport}
    />
  );
}
