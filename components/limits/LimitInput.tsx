import { memo } from "react";
import { useController } from "react-hook-form";
import { Platform } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LimitForm } from "@/hooks/limits/useLimitForm";
import type { LimitKind } from "@/types/sensor/measurement.types";
import { toggleSign } from "@/utils/number/decimal";
import { UnitSuffix } from "./UnitSuffix";

const MAX_TEXT_LENGTH = 24;

interface LimitInputProps {
  kind: LimitKind;
  control: LimitForm["control"];
}

export const LimitInput = memo(function LimitInput({
  kind,
  control,
}: LimitInputProps) {
  const { t, formatter } = useLocalization();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
    formState: { isSubmitted },
  } = useController({ control, name: `limits.${kind}` });
  const { quantity } = LIMIT_DEFINITIONS[kind];
  const label = t(`limits.kind.${kind}`);
  const setText = (text: string) =>
    onChange({ ...value, text, exactValue: null });
  // A field that was just switched on is empty, which is no mistake yet.
  const isErrorHidden = error?.type === "empty" && !isSubmitted;
  return (
    <Column gap={2}>
      <SwitchRow
        label={label}
        value={value.isEnabled}
        onChange={(isEnabled) => onChange({ ...value, isEnabled })}
      />
      {value.isEnabled && (
        <TextField
          ref={ref}
          label={label}
          isLabelHidden
          value={value.text}
          onChangeText={setText}
          keyboardType={Platform.OS === "android" ? "numeric" : "decimal-pad"}
          maxLength={MAX_TEXT_LENGTH}
          errorMessage={isErrorHidden ? null : error?.message}
          suffix={<UnitSuffix unit={formatter.getUnitSymbol(quantity)} />}
          action={
            // The iOS number pad has no minus key.
            quantity === "temperature" && (
              <IconButton
                icon="plus-minus-variant"
                label={t("limits.toggleSign", { field: label })}
                onPress={() => setText(toggleSign(value.text))}
              />
            )
          }
        />
      )}
    </Column>
  );
});
