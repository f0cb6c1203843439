import { Dialog } from "@/components/common/Dialog";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Place } from "@/types/place/place.types";
import { DamagedFileNotice } from "./DamagedFileNotice";

interface DeletePlaceDialogProps {
  place: Place;
  onClose(): void;
}

export function DeletePlaceDialog({ place, onClose }: DeletePlaceDialogProps) {
  const { t } = useLocalization();
  const { places } = useFacade();
  return (
    <Dialog
      title={t("saved.deletePlaceTitle")}
      message={t("saved.deletePlaceMessage", { name: place.name })}
      confirmLabel={t("saved.delete")}
      isDestructive
      onConfirm={() => places.deletePlace(place.id).then(onClose)}
      onCancel={onClose}
    >
      <DamagedFileNotice />
    </Dialog>
  );
}
