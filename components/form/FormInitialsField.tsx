import type { FieldValues } from "react-hook-form";
import { MAX_INITIALS_LENGTH } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { FormFieldProps } from "@/hooks/common/useFormField";
import { FormTextField } from "./FormTextField";

interface FormInitialsFieldProps<
  Values extends FieldValues,
  Output,
> extends FormFieldProps<Values, Output> {
  isOptional?: boolean;
}

export function FormInitialsField<Values extends FieldValues, Output>({
  isOptional,
  ...fieldProps
}: FormInitialsFieldProps<Values, Output>) {
  const { t } = useLocalization();
  return (
    <FormTextField
      {...fieldProps}
      label={t(isOptional ? "placeChange.initials" : "notes.initials")}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_INITIALS_LENGTH}
    />
  );
}
