import { useRoute } from "@react-navigation/native";
import { shallowEqual } from "react-redux";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useAppSelector } from "@/store/appStore";
import { selectRoundMembers, selectRoundSite } from "@/store/roundSelectors";
import type { ScreenProps } from "@/types/common/navigation.types";

export function RoundHeaderActions() {
  const requestedSite = useRoute<ScreenProps<"Round">["route"]>().params?.site;
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const site = useAppSelector((state) => selectRoundSite(state, requestedSite));
  const isRunning = useAppSelector(
    (state) => state.round.run?.isInterrupted === false,
  );
  const placeIds = useAppSelector(
    (state) =>
      selectRoundMembers(state, requestedSite).map(({ place }) => place.id),
    shallowEqual,
  );
  if (placeIds.length === 0) return null;
  return (
    <Row gap={0}>
      <IconButton
        icon="add-circle-outline"
        label={t("addSensors.title")}
        onPress={() => navigation.navigate("AddSensors", { site })}
      />
      <IconButton
        icon="options-outline"
        label={t("bulkLimits.title")}
        onPress={() => navigation.navigate("BulkLimits", { site })}
        isDisabled={isRunning}
      />
      <IconButton
        icon="share-outline"
        label={t("round.exportSite")}
        onPress={() => navigation.navigate("Export", { placeIds })}
      />
    </Row>
  );
}
