import { endOfToday } from "date-fns/endOfToday";
import { startOfMinute } from "date-fns/startOfMinute";
import { createElement, use } from "react";
import { AppText } from "@/components/ui/AppText";
import { ErrorText } from "@/components/ui/ErrorText";
import { Column, Row } from "@/components/ui/Stack";
import { DateInputContext } from "@/contexts/DateInputContext";
import type { DateInputProps } from "@/types/platform/dateInput.types";

export interface DateFieldProps extends Omit<
  DateInputProps,
  "mode" | "maximumDate"
> {
  /** `datetime` adds a time of day, in whole minutes. */
  mode?: DateInputProps["mode"];
  /** The end of today by default. Null allows any future date. */
  maximumDate?: Date | null;
  errorMessage?: string | null;
}

export function DateField({
  label,
  mode = "date",
  value,
  minimumDate,
  maximumDate = endOfToday(),
  errorMessage,
  onChange,
}: DateFieldProps) {
  // Android's time dialog ignores the bounds.
  function handleChange(pickedDate: Date): void {
    const date = startOfMinute(pickedDate);
    if (minimumDate && date < minimumDate) onChange(minimumDate);
    else if (maximumDate && date > maximumDate) onChange(maximumDate);
    else onChange(date);
  }

  return (
    <Column gap={6}>
      <Row isSpread isWrapping>
        <AppText>{label}</AppText>
        {createElement(use(DateInputContext), {
          label,
          mode,
          value,
          minimumDate,
          maximumDate: maximumDate ?? undefined,
          onChange: handleChange,
        })}
      </Row>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
    </Column>
  );
}
