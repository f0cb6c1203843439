import { valibotResolver } from "@hookform/resolvers/valibot";
import { useEffect } from "react";
import { useController, useForm } from "react-hook-form";
import type { InferOutput } from "valibot";
import { ChoiceList } from "@/components/common/ChoiceList";
import { FormTextField } from "@/components/form/FormTextField";
import { SitePicker } from "@/components/place/SitePicker";
import { AppCard } from "@/components/ui/AppCard";
import { MAX_PLACE_NAME_LENGTH } from "@/constants/places";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlace } from "@/hooks/place/usePlace";
import { usePlaceChoices } from "@/hooks/place/usePlaceChoices";
import { useReplacedSensorChoices } from "@/hooks/place/useReplacedSensorChoices";
import { useAppSelector } from "@/store/appStore";
import { selectSites } from "@/store/placeSelectors";
import { AppError } from "@/utils/async/appError";
import {
  MOVE_SENSOR_SCHEMA,
  NEW_PLACE,
  NO_PLACE,
} from "@/utils/validation/placeChangeForms";
import {
  ChangeForm,
  type DatedChange,
  type PlaceFormProps,
} from "./ChangeForm";
import { ChangeTimeCard } from "./ChangeTimeCard";

/** Moves a place's sensor to another place, to a new one, or onto standby. */
export function MoveSensorForm({ place, title }: PlaceFormProps) {
  const { t } = useLocalization();
  const form = useForm({
    resolver: valibotResolver(MOVE_SENSOR_SCHEMA),
    defaultValues: {
      from: new Date(),
      destination: "",
      name: "",
      site: place.site,
      replacedSensorDestination: "home" as const,
    },
  });
  const { control, setFocus } = form;
  const { field: destinationField } = useController({
    control,
    name: "destination",
  });
  const { field: replacedField } = useController({
    control,
    name: "replacedSensorDestination",
  });
  const { field: siteField } = useController({ control, name: "site" });
  const sites = useAppSelector(selectSites);
  const replacedSensorId = usePlace(destinationField.value)?.sensorId ?? null;
  const replaced = useReplacedSensorChoices(
    replacedSensorId,
    replacedField.value,
  );
  const standbyChoice = {
    id: NO_PLACE,
    label: t("place.status.standby"),
    hint: t("placeChange.standbyHint"),
  };
  const choices = [
    { id: NEW_PLACE, label: t("placeChange.newPlace") },
    ...(place.isStandby ? [] : [standbyChoice]),
    ...usePlaceChoices(place.site).filter(({ id }) => id !== place.id),
  ];

  // The field stands below the list, where it can be out of view.
  const isNewPlace = destinationField.value === NEW_PLACE;
  useEffect(() => {
    if (isNewPlace) setFocus("name");
  }, [isNewPlace, setFocus]);

  function createChange({
    from,
    destination,
    name,
    site,
  }: InferOutput<typeof MOVE_SENSOR_SCHEMA>): DatedChange {
    const { id: placeId, sensorId } = place;
    if (sensorId === null)
      throw new AppError("invalidEntry", `placeId=${placeId} has no sensor`);
    if (destination === NO_PLACE)
      return {
        type: "removal",
        placeId,
        sensorId,
        from,
        destination: "standby",
      };
    return {
      type: "move",
      sensorId,
      destination: destination === NEW_PLACE ? { name, site } : destination,
      from,
      replacedSensorDestination: replaced.value,
    };
  }

  return (
    <ChangeForm title={title} form={form} createChange={createChange}>
      <ChangeTimeCard
        message={t("placeChange.message.move", { name: place.name })}
        control={control}
        name="from"
      />
      <AppCard title={t("placeChange.destination")}>
        <ChoiceList
          label={t("placeChange.destination")}
          choices={choices}
          value={destinationField.value}
          onChange={destinationField.onChange}
        />
      </AppCard>
      {isNewPlace && (
        <AppCard>
          <FormTextField
            label={t("placeChange.newPlaceName")}
            control={control}
            name="name"
            maxLength={MAX_PLACE_NAME_LENGTH}
          />
        </AppCard>
      )}
      {isNewPlace && sites.length > 1 && (
        <AppCard title={t("site.title")}>
          <SitePicker
            sites={sites.map(({ name }) => name)}
            value={siteField.value}
            onChange={siteField.onChange}
          />
        </AppCard>
      )}
      {replacedSensorId !== null && (
        <AppCard title={replaced.label}>
          <ChoiceList {...replaced} onChange={replacedField.onChange} />
        </AppCard>
      )}
    </ChangeForm>
  );
}
