import { useState } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { useLocalization } from "@/contexts/LocalizationContext";

/** Autofill is off, so that the system does not offer to copy a sensor's password to a cloud keychain. */
export function PasswordField(props: Partial<TextFieldProps>) {
  const { t } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t("connection.password")}
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      importantForAutofill="no"
      suffix={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          tone="neutral"
          label={t(
            isVisible ? "connection.hidePassword" : "connection.showPassword",
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
