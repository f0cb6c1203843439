import type { FieldValues } from "react-hook-form";
import { DateField, type DateFieldProps } from "@/components/common/DateField";
import { Column } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useFormField, type FormFieldProps } from "@/hooks/common/useFormField";

interface FormOptionalDateFieldProps<Values extends FieldValues, Output>
  extends
    FormFieldProps<Values, Output>,
    Omit<DateFieldProps, "value" | "onChange" | "errorMessage"> {
  switchLabel: string;
  hint?: string;
  /** The date that appears on switching it on. The default is now. */
  getInitialDate?(): Date;
}

/** A switch that reveals a date. The field's value is null while it is off. */
export function FormOptionalDateField<Values extends FieldValues, Output>({
  control,
  name,
  switchLabel,
  hint,
  getInitialDate = () => new Date(),
  ...dateProps
}: FormOptionalDateFieldProps<Values, Output>) {
  const { value, onChange, errorMessage } = useFormField({ control, name });
  return (
    <Column>
      <SwitchRow
        label={switchLabel}
        hint={hint}
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? getInitialDate() : null)}
      />
      {value !== null && (
        <DateField
          {...dateProps}
          value={value}
          onChange={onChange}
          errorMessage={errorMessage}
        />
      )}
    </Column>
  );
}
