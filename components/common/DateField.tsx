import { endOfToday } from "date-fns/endOfToday";
import { createElement, use } from "react";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stack";
import { DateInputContext } from "@/contexts/DateInputContext";
import type { DateInputProps } from "@/types/platform/dateInput.types";

export function DateField(props: Omit<DateInputProps, "maximumDate">) {
  return (
    <Row isSpread isWrapping>
      <AppText>{props.label}</AppText>
      {createElement(use(DateInputContext), {
        ...props,
        maximumDate: endOfToday(),
      })}
    </Row>
  );
}
