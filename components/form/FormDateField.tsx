import type { FieldValues } from "react-hook-form";
import { DateField, type DateFieldProps } from "@/components/common/DateField";
import { useFormField, type FormFieldProps } from "@/hooks/common/useFormField";

interface FormDateFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Omit<DateFieldProps, "value" | "onChange" | "errorMessage"> {}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...dateProps
}: FormDateFieldProps<Values, Output>) {
  const { value, onChange, errorMessage } = useFormField({ control, name });
  return (
    <DateField
      {...dateProps}
      value={value}
      onChange={onChange}
      errorMessage={errorMessage}
    />
  );
}
