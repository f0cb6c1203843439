import type { ParseKeys } from "i18next";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { useLocalization } from "@/contexts/LocalizationContext";

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds one field of a form. The messages of the form's schema are translation keys. */
export function useFormField<Values extends FieldValues, Output>(
  { control, name }: FormFieldProps<Values, Output>,
  errorValues?: object,
) {
  const { t } = useLocalization();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as ParseKeys | undefined;
  return {
    ...field,
    errorMessage: errorKey && t(errorKey, { ...errorValues }),
  };
}
