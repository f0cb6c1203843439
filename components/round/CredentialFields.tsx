import { useTranslation } from "react-i18next";
import { PasswordField } from "@/components/common/PasswordField";
import { Checkbox } from "@/components/ui/Checkbox";
import type { Credentials } from "@/types/sensor/password.types";

interface CredentialFieldsProps {
  value: Required<Credentials>;
  onChange(value: Required<Credentials>): void;
  hint?: string;
}

export function CredentialFields({
  value,
  onChange,
  hint,
}: CredentialFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        value={value.password}
        onChangeText={(password) => onChange({ ...value, password })}
        hint={hint}
      />
      <Checkbox
        label={t("connection.remember")}
        isChecked={value.shouldRemember}
        onChange={(shouldRemember) => onChange({ ...value, shouldRemember })}
      />
    </>
  );
}
