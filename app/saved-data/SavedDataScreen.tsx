import { useState } from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/common/EmptyState";
import { ListScreen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { DeleteHistoryDialog } from "@/components/history/DeleteHistoryDialog";
import { DeletePlaceDialog } from "@/components/history/DeletePlaceDialog";
import { SavedPlaceCard } from "@/components/history/SavedPlaceCard";
import { SitePicker } from "@/components/place/SitePicker";
import { SensorMatchDialog } from "@/components/sensor/SensorMatchDialog";
import { SensorMatchNotice } from "@/components/sensor/SensorMatchNotice";
import { AppButton } from "@/components/ui/AppButton";
import { Column, Row } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useSavedPlaces } from "@/hooks/history/useSavedPlaces";
import { useSensorMatches } from "@/hooks/sensor/useSensorMatches";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceLabels } from "@/store/placeSelectors";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { Place } from "@/types/place/place.types";
import { PlaceSelection } from "./PlaceSelection";

export function SavedDataScreen({ navigation }: ScreenProps<"SavedData">) {
  const { t } = useLocalization();
  const {
    places,
    savedCount,
    siteNames,
    hasSeveralSites,
    site,
    setSite,
    query,
    setQuery,
  } = useSavedPlaces();
  const labels = useAppSelector(selectPlaceLabels);
  const { matchCount, reviewMatches, matchDialog } = useSensorMatches();
  const [isSelecting, setIsSelecting] = useState(false);
  const deleteDialog = useDialog<Place>();
  const DeleteDialog = deleteDialog.item?.isDeletable
    ? DeletePlaceDialog
    : DeleteHistoryDialog;
  const openImport = () => navigation.navigate("Import");

  if (isSelecting)
    return (
      <PlaceSelection
        initialSite={site}
        onCancel={() => setIsSelecting(false)}
      />
    );
  return (
    <ListScreen
      header={
        savedCount > 0 && (
          <Column style={styles.search}>
            <SearchField
              placeholder={t("saved.searchHint")}
              query={query}
              onChange={setQuery}
            />
          </Column>
        )
      }
      data={places}
      initialNumToRender={2}
      renderItem={({ item }) => (
        <SavedPlaceCard
          place={item}
          label={labels.get(item.id) ?? item.name}
          showsSite={hasSeveralSites}
          onDelete={deleteDialog.openDialog}
        />
      )}
      ListHeaderComponent={
        matchCount > 0 || hasSeveralSites ? (
          <Column gap={PAGE_PADDING}>
            <SensorMatchNotice
              matchCount={matchCount}
              onReview={reviewMatches}
            />
            {hasSeveralSites && (
              <SitePicker
                sites={[null, ...siteNames]}
                nullLabel={t("site.all")}
                value={site}
                onChange={setSite}
              />
            )}
          </Column>
        ) : null
      }
      footer={
        savedCount > 0 && (
          <Row isWrapping>
            <AppButton
              isFlexible
              variant="tinted"
              label={t("fileImport.title")}
              onPress={openImport}
            />
            {savedCount > 1 && (
              <AppButton
                isFlexible
                variant="tinted"
                label={t("saved.select")}
                onPress={() => setIsSelecting(true)}
              />
            )}
          </Row>
        )
      }
      ListEmptyComponent={
        savedCount > 0 ? (
          <EmptyState
            icon="search-outline"
            title={t("saved.noMatchTitle")}
            message={t("saved.noMatchMessage")}
          >
            <AppButton
              label={t("saved.showAll")}
              onPress={() => {
                setQuery("");
                setSite(null);
              }}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="file-tray-outline"
            title={t("saved.emptyTitle")}
            message={t("saved.emptyMessage")}
          >
            <AppButton
              label={t("saved.findSensors")}
              onPress={navigation.goBack}
            />
            <AppButton
              variant="text"
              label={t("fileImport.title")}
              onPress={openImport}
            />
          </EmptyState>
        )
      }
    >
      {deleteDialog.item && (
        <DeleteDialog
          place={deleteDialog.item}
          onClose={deleteDialog.closeDialog}
        />
      )}
      {matchDialog.item && (
        <SensorMatchDialog
          matches={matchDialog.item}
          onClose={matchDialog.closeDialog}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: 12 } });
