import { Platform, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LimitForm } from "@/hooks/limits/useLimitForm";
import type { LimitKind } from "@/types/sensor/measurement.types";
import { toggleSign } from "@/utils/number/decimal";

const MAX_TEXT_LENGTH = 24;

interface LimitInputProps {
  kind: LimitKind;
  form: LimitForm;
}

export function LimitInput({ kind, form }: LimitInputProps) {
  const { t, formatter } = useLocalization();
  const { quantity } = LIMIT_DEFINITIONS[kind];
  const { isEnabled, text } = form.fields[kind];
  const label = t(`limits.kind.${kind}`);
  return (
    <Column gap={2}>
      <SwitchRow
        label={label}
        value={isEnabled}
        onChange={(value) => form.setEnabled(kind, value)}
      />
      {isEnabled && (
        <TextField
          label={label}
          isLabelHidden
          value={text}
          onChangeText={(value) => form.setText(kind, value)}
          keyboardType={Platform.OS === "android" ? "numeric" : "decimal-pad"}
          maxLength={MAX_TEXT_LENGTH}
          errorMessage={form.getErrorMessage(kind)}
          suffix={
            <AppText isMuted style={styles.unit}>
              {formatter.getUnitSymbol(quantity)}
            </AppText>
          }
          action={
            // The iOS number pad has no minus key.
            quantity === "temperature" && (
              <IconButton
                icon="plus-minus-variant"
                label={t("limits.toggleSign", { field: label })}
                onPress={() => form.setText(kind, toggleSign(text))}
              />
            )
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ unit: { flexShrink: 0, paddingRight: 12 } });
