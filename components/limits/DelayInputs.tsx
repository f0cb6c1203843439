import { Controller } from "react-hook-form";
import { FormSwitchRow } from "@/components/form/FormSwitchRow";
import { TextField } from "@/components/ui/TextField";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LimitForm } from "@/hooks/limits/useLimitForm";
import type { LimitKind, Quantity } from "@/types/sensor/measurement.types";
import { UnitSuffix } from "./UnitSuffix";

interface DelayInputsProps {
  quantity: Quantity;
  form: LimitForm;
}

/** Renders nothing until the quantity has a limit. */
export function DelayInputs({
  quantity,
  form: { control, values },
}: DelayInputsProps) {
  const { t } = useLocalization();
  const kinds: LimitKind[] = [`${quantity}Low`, `${quantity}High`];
  const enabledKinds = kinds.filter((kind) => values.limits[kind].isEnabled);
  if (enabledKinds.length === 0) return null;
  return (
    <>
      <FormSwitchRow
        label={t(`limits.delay.${quantity}`)}
        hint={t("limits.delay.hint")}
        control={control}
        name={`hasDelay.${quantity}`}
      />
      {values.hasDelay[quantity] &&
        enabledKinds.map((kind) => (
          <Controller
            key={kind}
            control={control}
            name={`delayMinutes.${kind}`}
            render={({ field: { ref, value, onChange }, fieldState }) => (
              <TextField
                ref={ref}
                label={t(`limits.delay.${kind}`)}
                value={value}
                onChangeText={onChange}
                placeholder="0"
                keyboardType="number-pad"
                errorMessage={fieldState.error?.message}
                suffix={<UnitSuffix unit="min" />}
              />
            )}
          />
        ))}
    </>
  );
}
