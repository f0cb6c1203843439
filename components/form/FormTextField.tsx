import type { FieldValues } from "react-hook-form";
import { PasswordField } from "@/components/common/PasswordField";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { useFormField, type FormFieldProps } from "@/hooks/common/useFormField";

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Omit<TextFieldProps, "value" | "onChangeText" | "errorMessage"> {
  isPassword?: boolean;
  /** Interpolated into the error's text. */
  errorValues?: object;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  isPassword,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const { ref, value, onChange, onBlur, errorMessage } = useFormField(
    { control, name },
    errorValues,
  );
  const Field = isPassword ? PasswordField : TextField;
  return (
    <Field
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorMessage}
    />
  );
}
