import { shallowEqual } from "react-redux";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useFocusedSelector } from "@/hooks/common/useFocusedSelector";
import { selectRoundMembers, selectRoundSite } from "@/store/roundSelectors";

interface RoundHeaderActionsProps {
  requestedSite: string | undefined;
}

export function RoundHeaderActions({ requestedSite }: RoundHeaderActionsProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const site = useFocusedSelector((state) =>
    selectRoundSite(state, requestedSite),
  );
  const isRunning = useFocusedSelector(
    (state) => state.round.run?.isInterrupted === false,
  );
  const placeIds = useFocusedSelector(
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
