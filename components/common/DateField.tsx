import { endOfDay } from "date-fns/endOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import { createElement, use } from "react";
import { AppText } from "@/components/ui/AppText";
import { ErrorText } from "@/components/ui/ErrorText";
import { Column, Row } from "@/components/ui/Stack";
import { DateInputContext } from "@/contexts/DateInputContext";
import { useClock } from "@/hooks/common/useClock";
import type { DateInputProps } from "@/types/platform/dateInput.types";

export interface DateFieldProps extends Omit<
  DateInputProps,
  "mode" | "maximumDate"
> {
  /** `datetime` adds a time of day, in whole minutes. */
  mode?: DateInputProps["mode"];
  /** Otherwise the latest date is the end of today. */
  allowsFuture?: boolean;
  errorMessage?: string | null;
}

export function DateField({
  label,
  mode = "date",
  value,
  minimumDate,
  allowsFuture,
  errorMessage,
  onChange,
}: DateFieldProps) {
  const todayEndMs = useClock((nowMs) => endOfDay(nowMs).getTime());
  const maximumDate = allowsFuture ? undefined : new Date(todayEndMs);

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
          maximumDate,
          onChange: handleChange,
        })}
      </Row>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
    </Column>
  );
}
