import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { FormDateField } from "@/components/form/FormDateField";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { FormFieldProps } from "@/hooks/common/useFormField";

interface ChangeTimeCardProps<
  Values extends FieldValues,
  Output,
> extends FormFieldProps<Values, Output> {
  message: string;
  minimumDate?: Date;
  children?: ReactNode;
}

/** Says what a change does, and asks from when it applies. */
export function ChangeTimeCard<Values extends FieldValues, Output>({
  message,
  children,
  ...fieldProps
}: ChangeTimeCardProps<Values, Output>) {
  const { t } = useLocalization();
  return (
    <AppCard>
      <AppText variant="detail" isMuted>
        {message}
      </AppText>
      <FormDateField {...fieldProps} mode="datetime" label={t("range.from")} />
      {children}
    </AppCard>
  );
}
