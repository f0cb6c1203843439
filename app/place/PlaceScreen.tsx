import { memo } from "react";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ListScreen } from "@/components/common/Screen";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { LogbookEntryCard } from "@/components/logbook/LogbookEntryCard";
import { ReviewDialog } from "@/components/logbook/ReviewDialog";
import { WithdrawalDialog } from "@/components/logbook/WithdrawalDialog";
import { CalibrationDialog } from "@/components/place/CalibrationDialog";
import { PlaceChangesCard } from "@/components/place/PlaceChangesCard";
import { PlaceGuard } from "@/components/place/PlaceGuard";
import { PlaceSetupCard } from "@/components/place/PlaceSetupCard";
import { PlaceStatusCard } from "@/components/place/PlaceStatusCard";
import { RenamePlaceDialog } from "@/components/place/RenamePlaceDialog";
import { ReviewNotice } from "@/components/place/ReviewNotice";
import { SiteDialog } from "@/components/place/SiteDialog";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { Column } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useLogbook, type LogbookRow } from "@/hooks/place/useLogbook";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { PlaceChange } from "@/types/place/change.types";
import type { LogbookCategory } from "@/types/place/logbookItem.types";
import type { Place } from "@/types/place/place.types";

const LOGBOOK_CATEGORIES: LogbookCategory[] = ["all", "notes", "changes"];

interface PlaceEdit {
  field: "name" | "site" | "calibration";
  /** As it was when the dialog opened: a restore can change its sensor or site meanwhile. */
  place: Place;
}

interface PlaceHeaderProps {
  place: Place;
  category: LogbookCategory;
  onEdit(edit: PlaceEdit): void;
  onReview(review: PlaceChange): void;
  onChangeCategory(category: LogbookCategory): void;
}

const PlaceHeader = memo(function PlaceHeader({
  place,
  category,
  onEdit,
  onReview,
  onChangeCategory,
}: PlaceHeaderProps) {
  const { t } = useLocalization();
  return (
    <Column gap={PAGE_PADDING}>
      <PlaceStatusCard
        place={place}
        onRename={() => onEdit({ field: "name", place })}
      />
      <ReviewNotice placeId={place.id} onReview={onReview} />
      <PlaceSetupCard
        place={place}
        onEdit={(field) => onEdit({ field, place })}
      />
      <PlaceChangesCard place={place} />
      <Heading level={2}>{t("logbook.title")}</Heading>
      <RadioGroup
        appearance="chips"
        label={t("logbook.filter.label")}
        options={LOGBOOK_CATEGORIES}
        value={category}
        getOptionLabel={(option) => t(`logbook.filter.${option}`)}
        onChange={onChangeCategory}
      />
    </Column>
  );
});

interface PlaceContentProps {
  place: Place;
}

function PlaceContent({ place }: PlaceContentProps) {
  const { t } = useLocalization();
  const { rows, category, setCategory, error, refetch, hasMore, showMore } =
    useLogbook(place);
  const { item: edit, openDialog, closeDialog } = useDialog<PlaceEdit>();
  const withdrawalDialog = useDialog<LogbookRow>();
  const reviewDialog = useDialog<PlaceChange>();
  return (
    <ListScreen
      data={rows}
      initialNumToRender={2}
      keyExtractor={({ item: { entry } }) => `${entry.placeId} ${entry.id}`}
      renderItem={({ item }) => (
        <LogbookEntryCard
          row={item}
          isLast={item === rows?.at(-1)}
          onWithdraw={withdrawalDialog.openDialog}
        />
      )}
      ListHeaderComponent={
        <PlaceHeader
          place={place}
          category={category}
          onEdit={openDialog}
          onReview={reviewDialog.openDialog}
          onChangeCategory={setCategory}
        />
      }
      ListFooterComponent={
        <>
          {!rows && !error && <SkeletonCard />}
          {rows?.length === 0 && (
            <Column gap={12}>
              <AppText isMuted>
                {t(category === "all" ? "logbook.empty" : "logbook.noMatch")}
              </AppText>
              {category !== "all" && (
                <AppButton
                  variant="tinted"
                  label={t("saved.showAll")}
                  onPress={() => setCategory("all")}
                />
              )}
            </Column>
          )}
          <ErrorNotice error={error} onRetry={refetch} />
          {hasMore && (
            <AppButton
              variant="text"
              label={t("common.showMore")}
              onPress={showMore}
            />
          )}
        </>
      }
    >
      {edit?.field === "name" && (
        <RenamePlaceDialog place={edit.place} onClose={closeDialog} />
      )}
      {edit?.field === "site" && (
        <SiteDialog
          placeIds={[place.id]}
          currentSite={edit.place.site}
          onClose={closeDialog}
        />
      )}
      {edit?.field === "calibration" && edit.place.sensorId !== null && (
        <CalibrationDialog
          sensorId={edit.place.sensorId}
          latest={edit.place.calibration}
          onClose={closeDialog}
        />
      )}
      {withdrawalDialog.item && (
        <WithdrawalDialog
          row={withdrawalDialog.item}
          onClose={withdrawalDialog.closeDialog}
        />
      )}
      {reviewDialog.item && (
        <ReviewDialog
          review={reviewDialog.item}
          onClose={reviewDialog.closeDialog}
        />
      )}
    </ListScreen>
  );
}

export function PlaceScreen({ route }: ScreenProps<"Place">) {
  return (
    <PlaceGuard placeId={route.params.placeId}>
      {(place) => <PlaceContent key={place.id} place={place} />}
    </PlaceGuard>
  );
}
