import type { FieldValues } from "react-hook-form";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useFormField, type FormFieldProps } from "@/hooks/common/useFormField";

interface FormSwitchRowProps<
  Values extends FieldValues,
  Output,
> extends FormFieldProps<Values, Output> {
  label: string;
  hint?: string;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormSwitchRowProps<Values, Output>) {
  const { value, onChange } = useFormField({ control, name });
  return (
    <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />
  );
}
