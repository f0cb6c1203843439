import type { Control, FieldPath } from "react-hook-form";
import { FormTextField } from "@/components/form/FormTextField";
import { Checkbox } from "@/components/ui/Checkbox";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useFormField } from "@/hooks/common/useFormField";
import type { Credentials } from "@/types/sensor/password.types";

interface CredentialFieldsProps<Values extends Credentials> {
  control: Control<Values>;
  hint?: string;
}

export function CredentialFields<Values extends Credentials>({
  control,
  hint,
}: CredentialFieldsProps<Values>) {
  const { t } = useLocalization();
  const { value, onChange } = useFormField({
    control,
    name: "shouldRemember" as FieldPath<Values>,
  });
  return (
    <>
      <FormTextField
        isPassword
        label={t("connection.password")}
        control={control}
        name={"password" as FieldPath<Values>}
        hint={hint}
      />
      <Checkbox
        label={t("connection.remember")}
        isChecked={Boolean(value)}
        onChange={onChange}
      />
    </>
  );
}
