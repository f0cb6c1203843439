import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { FormDialog } from "@/components/form/FormDialog";
import { FormTextField } from "@/components/form/FormTextField";
import { MAX_PLACE_NAME_LENGTH } from "@/constants/places";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { Place } from "@/types/place/place.types";
import { NAME_SCHEMA } from "@/utils/validation/formSchemas";

const RENAME_SCHEMA = v.object({ name: NAME_SCHEMA });

interface RenamePlaceDialogProps {
  place: Place;
  onClose(): void;
}

export function RenamePlaceDialog({ place, onClose }: RenamePlaceDialogProps) {
  const { t } = useLocalization();
  const { places } = useFacade();
  const form = useForm({
    resolver: valibotResolver(RENAME_SCHEMA),
    defaultValues: { name: place.name },
  });

  async function renamePlace({ name }: { name: string }): Promise<void> {
    await places.renamePlace(place.id, name);
    showSuccessToast(t("details.nameSaved"));
  }

  return (
    <FormDialog
      title={t("place.rename")}
      message={t("place.renameMessage")}
      confirmLabel={t("common.save")}
      form={form}
      onSubmit={renamePlace}
      onClose={onClose}
    >
      <FormTextField
        label={t("details.name")}
        control={form.control}
        name="name"
        maxLength={MAX_PLACE_NAME_LENGTH}
      />
    </FormDialog>
  );
}
