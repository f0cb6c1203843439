import { Dialog } from "@/components/common/Dialog";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { Checkbox } from "@/components/ui/Checkbox";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useHistoryDeletion } from "@/hooks/history/useHistoryDeletion";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceLabels, selectSensorLabels } from "@/store/placeSelectors";
import type { Place } from "@/types/place/place.types";
import type { DeletableHistory } from "@/types/place/source.types";
import { DamagedFileNotice } from "./DamagedFileNotice";
import { DeletionProgress } from "./DeletionProgress";

interface DeleteHistoryDialogProps {
  place: Place;
  onClose(): void;
}

export function DeleteHistoryDialog({
  place,
  onClose,
}: DeleteHistoryDialogProps) {
  const { t } = useLocalization();
  const placeLabels = useAppSelector(selectPlaceLabels);
  const sensorLabels = useAppSelector(selectSensorLabels);
  const deletion = useHistoryDeletion(place.id);
  const { histories, selection, forgetsSensor } = deletion;
  const onlyHistory = histories.length === 1 ? histories[0] : null;

  const getLabel = ({ sensorId, name }: DeletableHistory) =>
    sensorLabels.get(sensorId) ?? name;
  const describeRecords = ({ recordCount }: DeletableHistory) =>
    t("common.records", { count: recordCount });

  function describeOtherPlaces({ otherPlaceIds }: DeletableHistory): string {
    const places = otherPlaceIds.map((id) => placeLabels.get(id)).join(", ");
    return places && t("saved.deleteOtherPlaces", { places });
  }

  function describeHistory(history: DeletableHistory): string {
    return [
      describeRecords(history),
      history.isWithdrawn && t("logbook.withdrawn"),
      describeOtherPlaces(history),
    ]
      .filter(Boolean)
      .join("\n");
  }

  function describeDeletion(): string {
    if (onlyHistory)
      return t(
        onlyHistory.isForgettable
          ? "saved.deleteMessage"
          : "saved.deleteRecordsMessage",
        {
          name: getLabel(onlyHistory),
          records: describeRecords(onlyHistory),
        },
      );
    return histories.length > 0
      ? t("saved.deleteChoice", { name: place.name })
      : place.name;
  }

  async function confirmDeletion(): Promise<void> {
    await deletion.deleteHistories();
    showSuccessToast(t(forgetsSensor ? "forgetSensor.done" : "saved.deleted"));
    onClose();
  }

  return (
    <Dialog
      title={t("saved.deleteTitle")}
      message={describeDeletion()}
      confirmLabel={t("saved.delete")}
      isDestructive
      isConfirmDisabled={!deletion.canDelete}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      <ErrorNotice error={deletion.error} onRetry={deletion.refetch} />
      {onlyHistory && onlyHistory.otherPlaceIds.length > 0 && (
        <Notice tone="warning" message={describeOtherPlaces(onlyHistory)} />
      )}
      {onlyHistory?.isForgettable && (
        <Checkbox
          label={t("forgetSensor.also")}
          isChecked={forgetsSensor}
          onChange={deletion.setForgetsSensor}
        />
      )}
      {!onlyHistory &&
        histories.map((history) => (
          <Checkbox
            key={history.sensorId}
            label={getLabel(history)}
            hint={describeHistory(history)}
            isChecked={selection.isSelected(history.sensorId)}
            onChange={() => selection.toggleId(history.sensorId)}
          />
        ))}
      <DamagedFileNotice />
      <DeletionProgress />
    </Dialog>
  );
}
