import { valibotResolver } from "@hookform/resolvers/valibot";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { useForm } from "react-hook-form";
import { FormOptionalDateField } from "@/components/form/FormOptionalDateField";
import { useLocalization } from "@/contexts/LocalizationContext";
import { PLACE_USE_SCHEMA } from "@/utils/validation/placeChangeForms";
import { ChangeForm, type PlaceFormProps } from "./ChangeForm";
import { ChangeTimeCard } from "./ChangeTimeCard";

interface PlaceUseFormProps extends PlaceFormProps {
  type: "notInUse" | "backInUse";
}

export function PlaceUseForm({
  place: { id: placeId, name, notInUseSince },
  title,
  type,
}: PlaceUseFormProps) {
  const { t } = useLocalization();
  const form = useForm({
    resolver: valibotResolver(PLACE_USE_SCHEMA),
    defaultValues: { from: new Date(), endAt: null },
  });
  return (
    <ChangeForm
      title={title}
      form={form}
      createChange={({ from, endAt }) =>
        type === "backInUse"
          ? { type, placeId, from }
          : { type, placeId, from, to: endAt === null ? null : endAt - 1 }
      }
    >
      <ChangeTimeCard
        message={t(`placeChange.message.${type}`, { name })}
        control={form.control}
        name="from"
        minimumDate={
          notInUseSince === null ? undefined : fromUnixTime(notInUseSince)
        }
      >
        {type === "notInUse" && (
          <FormOptionalDateField
            mode="datetime"
            switchLabel={t("placeChange.hasEnded")}
            label={t("range.to")}
            control={form.control}
            name="endAt"
          />
        )}
      </ChangeTimeCard>
    </ChangeForm>
  );
}
