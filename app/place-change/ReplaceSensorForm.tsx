import { valibotResolver } from "@hookform/resolvers/valibot";
import { useController, useForm } from "react-hook-form";
import { ChoiceList } from "@/components/common/ChoiceList";
import { SensorChoiceCard } from "@/components/place/SensorChoiceCard";
import { AppCard } from "@/components/ui/AppCard";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useReplacedSensorChoices } from "@/hooks/place/useReplacedSensorChoices";
import { REPLACE_SENSOR_SCHEMA } from "@/utils/validation/placeChangeForms";
import { ChangeForm, type PlaceFormProps } from "./ChangeForm";
import { ChangeTimeCard } from "./ChangeTimeCard";

/** Puts a sensor into a place, whether or not it has one. */
export function ReplaceSensorForm({ place, title }: PlaceFormProps) {
  const { t } = useLocalization();
  const { sensors } = useFacade();
  const form = useForm({
    resolver: valibotResolver(REPLACE_SENSOR_SCHEMA),
    defaultValues: {
      from: new Date(),
      deviceId: "",
      replacedSensorDestination: "home" as const,
    },
  });
  const { control } = form;
  const { field: sensorField } = useController({ control, name: "deviceId" });
  const { field: replacedField } = useController({
    control,
    name: "replacedSensorDestination",
  });
  const replaced = useReplacedSensorChoices(
    place.sensorId,
    replacedField.value,
  );

  return (
    <ChangeForm
      title={title}
      form={form}
      createChange={async ({ from, deviceId }) => ({
        type: "move",
        sensorId: await sensors.resolveSensorId(deviceId),
        destination: place.id,
        from,
        replacedSensorDestination: replaced.value,
      })}
    >
      <ChangeTimeCard
        message={t("placeChange.message.replace", { name: place.name })}
        control={control}
        name="from"
      />
      <SensorChoiceCard
        excludedSensorId={place.sensorId}
        deviceId={sensorField.value}
        onChange={sensorField.onChange}
      />
      {place.sensorId !== null && (
        <AppCard title={replaced.label}>
          <ChoiceList {...replaced} onChange={replacedField.onChange} />
        </AppCard>
      )}
    </ChangeForm>
  );
}
