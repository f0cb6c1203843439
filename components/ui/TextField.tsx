import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { CONTROL_RADIUS } from "@/constants/layout";
import { MAX_FONT_SCALE, TEXT_STYLES } from "@/constants/typography";
import { createStyleHook, usePalette } from "@/contexts/PaletteContext";
import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { FocusRegion } from "./FocusRegion";
import { ActionIcon, type ActionIconName } from "./Icon";
import { Row } from "./Stack";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  icon?: ActionIconName;
  hint?: string;
  errorMessage?: string | null;
  /** Rendered inside the field, after the text. */
  suffix?: ReactNode;
  /** Rendered beside the field. */
  action?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  errorMessage,
  suffix,
  action,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { mutedText, brand, scheme } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FocusRegion gap={6}>
      {!isLabelHidden && (
        <AppText variant="label" isMuted>
          {label}
        </AppText>
      )}
      <Row isWrapping>
        <View
          style={[
            styles.field,
            isFocused && styles.focused,
            Boolean(errorMessage) && styles.invalid,
          ]}
        >
          {icon && <ActionIcon name={icon} color={mutedText} />}
          <TextInput
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            aria-label={label}
            placeholderTextColor={mutedText}
            cursorColor={brand}
            keyboardAppearance={scheme}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
            style={[
              styles.input,
              !suffix && styles.inset,
              inputProps.multiline && styles.multiline,
            ]}
          />
          {suffix}
        </View>
        {action}
      </Row>
      {errorMessage ? (
        <ErrorText message={errorMessage} />
      ) : (
        hint !== undefined && (
          <AppText variant="caption" isMuted>
            {hint}
          </AppText>
        )
      )}
    </FocusRegion>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    field: {
      flexGrow: 1,
      flexBasis: 140,
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      paddingLeft: 12,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: CONTROL_RADIUS,
      backgroundColor: palette.field,
    },
    focused: {
      borderColor: palette.brand,
      boxShadow: `0 0 0 1px ${palette.brand}`,
    },
    invalid: {
      borderColor: palette.tones.alarm.mark,
      boxShadow: `0 0 0 1px ${palette.tones.alarm.mark}`,
    },
    input: {
      ...TEXT_STYLES.body,
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingVertical: 8,
      color: palette.bodyText,
    },
    inset: { marginRight: 12 },
    multiline: { minHeight: 88, textAlignVertical: "top" },
  }),
);
