import { useState } from "react";
import { ScrollScreen } from "@/components/common/Screen";
import { SiteDialog, type SiteRequest } from "@/components/place/SiteDialog";
import { SitePicker } from "@/components/place/SitePicker";
import { SensorChecklist } from "@/components/sensor/SensorChecklist";
import { AppButton } from "@/components/ui/AppButton";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useDialog } from "@/hooks/common/useDialog";
import { useSelection } from "@/hooks/common/useSelection";
import { useSystemBack } from "@/hooks/common/useSystemBack";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceLabels, selectSavedSites } from "@/store/placeSelectors";
import { MAX_COMPARED_PLACE_COUNT } from "@/utils/chart/comparison";

interface PlaceSelectionProps {
  initialSite: string | null;
  onCancel(): void;
}

/** Selects several places, all of one site. Android's Back cancels the selection. */
export function PlaceSelection({ initialSite, onCancel }: PlaceSelectionProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const sites = useAppSelector(selectSavedSites);
  const labels = useAppSelector(selectPlaceLabels);
  const [chosenSite, setChosenSite] = useState(initialSite);
  const siteDialog = useDialog<SiteRequest>();
  const site = sites.find(({ name }) => name === chosenSite) ?? sites.at(0);
  const items = (site?.places ?? []).map(({ id, name, recordCount }) => ({
    id,
    name: labels.get(id) ?? name,
    hint: t("common.records", { count: recordCount }),
  }));
  const selection = useSelection(items.map(({ id }) => id));
  const placeIds = selection.selectedIds;
  const isOverCompareLimit = placeIds.length > MAX_COMPARED_PLACE_COUNT;
  const hasSeveralSites = site !== undefined && sites.length > 1;
  // With one site, ticking some of its places is the way to make a second.
  const canSplitSite = placeIds.length > 0 && !selection.isAllSelected;

  useSystemBack(onCancel);

  return (
    <ScrollScreen
      footer={
        <Row isWrapping>
          <AppButton
            variant="outlined"
            label={t("common.cancel")}
            onPress={onCancel}
            isFlexible
          />
          <AppButton
            variant="tinted"
            label={t(isOverCompareLimit ? "compare.limit" : "compare.title", {
              limit: MAX_COMPARED_PLACE_COUNT,
            })}
            onPress={() => navigation.navigate("Compare", { placeIds })}
            isDisabled={placeIds.length < 2 || isOverCompareLimit}
            isFlexible
          />
          <AppButton
            label={t("saved.exportSelected", { total: placeIds.length })}
            onPress={() => navigation.navigate("Export", { placeIds })}
            isDisabled={placeIds.length === 0}
            isFlexible
          />
        </Row>
      }
    >
      {hasSeveralSites && (
        <SitePicker
          sites={sites.map(({ name }) => name)}
          value={site.name}
          onChange={setChosenSite}
        />
      )}
      <SensorChecklist items={items} selection={selection} />
      {site && (hasSeveralSites || canSplitSite) && (
        <AppButton
          variant="text"
          label={t(hasSeveralSites ? "site.change" : "site.moveToNew")}
          onPress={() =>
            siteDialog.openDialog({
              placeIds,
              currentSite: site.name,
              initialSite: hasSeveralSites ? site.name : null,
            })
          }
          isDisabled={placeIds.length === 0}
        />
      )}
      {siteDialog.item && (
        <SiteDialog {...siteDialog.item} onClose={siteDialog.closeDialog} />
      )}
    </ScrollScreen>
  );
}
