import { valibotResolver } from "@hookform/resolvers/valibot";
import { useController, useForm } from "react-hook-form";
import { ChoiceList } from "@/components/common/ChoiceList";
import { FormDialog } from "@/components/form/FormDialog";
import { FormTextField } from "@/components/form/FormTextField";
import { SitePicker } from "@/components/place/SitePicker";
import { MAX_PLACE_NAME_LENGTH } from "@/constants/places";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ChannelRow } from "@/hooks/import/useChannelRows";
import { usePlaceChoices } from "@/hooks/place/usePlaceChoices";
import { useAppSelector } from "@/store/appStore";
import { selectPlaces, selectSites } from "@/store/placeSelectors";
import type { ImportDestination } from "@/types/import/import.types";
import { createDestinationSchema } from "@/utils/validation/importForm";
import { NEW_PLACE, NO_PLACE } from "@/utils/validation/placeChangeForms";

function getDefaultValues(
  { destination, suggestedName }: ChannelRow,
  site: string | undefined,
) {
  const values = { choiceId: NEW_PLACE, name: suggestedName, site };
  if (destination === null) return { ...values, choiceId: NO_PLACE };
  if (typeof destination === "string")
    return { ...values, choiceId: destination };
  return { ...values, ...destination };
}

interface DestinationDialogProps {
  row: ChannelRow;
  preferredSite: string | undefined;
  canLeaveOut: boolean;
  onChoose(channelId: string, destination: ImportDestination | null): void;
  onClose(): void;
}

export function DestinationDialog({
  row,
  preferredSite,
  canLeaveOut,
  onChoose,
  onClose,
}: DestinationDialogProps) {
  const { t } = useLocalization();
  const places = useAppSelector(selectPlaces);
  const sites = useAppSelector(selectSites).map(({ name }) => name);
  const form = useForm({
    resolver: valibotResolver(createDestinationSchema(places)),
    defaultValues: getDefaultValues(row, preferredSite ?? sites.at(0)),
  });
  const { control } = form;
  const { field: choiceField } = useController({ control, name: "choiceId" });
  const { field: siteField } = useController({ control, name: "site" });
  const choices = [
    ...(canLeaveOut ? [{ id: NO_PLACE, label: t("fileImport.leftOut") }] : []),
    { id: NEW_PLACE, label: t("placeChange.newPlace") },
  ];
  const placeChoices = usePlaceChoices(preferredSite);
  const listProps = {
    label: t("fileImport.destination"),
    value: choiceField.value,
    onChange: choiceField.onChange,
  };

  return (
    <FormDialog
      form={form}
      title={t("fileImport.destination")}
      confirmLabel={t("common.done")}
      onSubmit={async ({ choiceId, ...newPlace }) => {
        if (choiceId === NO_PLACE) onChoose(row.channel.id, null);
        else
          onChoose(
            row.channel.id,
            choiceId === NEW_PLACE ? newPlace : choiceId,
          );
      }}
      onClose={onClose}
    >
      <ChoiceList {...listProps} choices={choices} />
      {choiceField.value === NEW_PLACE && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t("placeChange.newPlaceName")}
            maxLength={MAX_PLACE_NAME_LENGTH}
            selectTextOnFocus
          />
          {sites.length > 1 && (
            <SitePicker
              sites={sites}
              value={siteField.value ?? null}
              onChange={siteField.onChange}
            />
          )}
        </>
      )}
      {placeChoices.length > 0 && (
        <ChoiceList {...listProps} choices={placeChoices} />
      )}
    </FormDialog>
  );
}
