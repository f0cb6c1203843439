import useLatestCallback from "use-latest-callback";
import { ListScreen } from "@/components/common/Screen";
import { EmptyExcursionList } from "@/components/excursions/EmptyExcursionList";
import { ExcursionFilters } from "@/components/excursions/ExcursionFilters";
import { ExcursionRow } from "@/components/excursions/ExcursionRow";
import { NoteAllButton } from "@/components/excursions/NoteAllButton";
import { NoteDialog } from "@/components/excursions/NoteDialog";
import { PlaceGuard } from "@/components/place/PlaceGuard";
import { AppButton } from "@/components/ui/AppButton";
import { ALL_TIME } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import {
  getExcursionKey,
  useExcursionList,
} from "@/hooks/excursions/useExcursionList";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { Place } from "@/types/place/place.types";

interface ExcursionsContentProps extends ScreenProps<"Excursions"> {
  place: Place;
}

function ExcursionsContent({
  place,
  route,
  navigation,
}: ExcursionsContentProps) {
  const { t } = useLocalization();
  const { placeId, span = ALL_TIME, isUnnotedOnly = false } = route.params;
  const list = useExcursionList(place, span, isUnnotedOnly);
  const noteDialog = useDialog<NoteRequest>();
  const { selected } = list;
  const unnotedCount = list.totals?.unnotedCount ?? 0;
  const showOnChart = useLatestCallback((focusSpan: TimeSpan) =>
    navigation.navigate("Chart", { placeId, focusSpan }, { pop: true }),
  );

  const footer =
    selected.length > 0 ? (
      <AppButton
        icon="create-outline"
        label={t("notes.addToSelected", { total: selected.length })}
        onPress={() => noteDialog.openDialog({ placeId, excursions: selected })}
      />
    ) : (
      unnotedCount > 1 && (
        <NoteAllButton
          placeId={placeId}
          span={span}
          unnotedCount={unnotedCount}
          onAddNote={noteDialog.openDialog}
        />
      )
    );

  return (
    <ListScreen
      footer={footer}
      data={list.excursions}
      keyExtractor={getExcursionKey}
      onEndReached={list.loadNextPage}
      ListHeaderComponent={
        <ExcursionFilters
          placeName={place.name}
          span={route.params.span}
          list={list}
        />
      }
      ListEmptyComponent={
        <EmptyExcursionList
          list={list}
          refreshProgress={place.refreshProgress}
        />
      }
      renderItem={({ item }) => (
        <ExcursionRow
          placeId={placeId}
          excursion={item}
          isSelected={selected.includes(item)}
          onToggle={list.toggleExcursion}
          onZoom={showOnChart}
          onAddNote={noteDialog.openDialog}
        />
      )}
    >
      {noteDialog.item && (
        <NoteDialog
          request={noteDialog.item}
          onSaved={list.clearSelection}
          onClose={noteDialog.closeDialog}
        />
      )}
    </ListScreen>
  );
}

export function ExcursionsScreen(props: ScreenProps<"Excursions">) {
  return (
    <PlaceGuard placeId={props.route.params.placeId}>
      {(place) => <ExcursionsContent {...props} place={place} />}
    </PlaceGuard>
  );
}
