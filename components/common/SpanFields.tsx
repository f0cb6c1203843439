import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { TimeSpan } from "@/types/history/record.types";
import { getInclusiveEnd } from "@/utils/time/pickedSpan";
import { DateField } from "./DateField";

interface SpanFieldsProps {
  span: TimeSpan;
  /** The new span may be reversed. */
  onChange(span: TimeSpan): void;
}

/** From and To, each with a time of day. */
export function SpanFields({ span, onChange }: SpanFieldsProps) {
  const { t } = useLocalization();
  return (
    <>
      <DateField
        mode="datetime"
        label={t("range.from")}
        value={fromUnixTime(span.from)}
        onChange={(date) => onChange({ ...span, from: getUnixTime(date) })}
      />
      <DateField
        mode="datetime"
        label={t("range.to")}
        value={fromUnixTime(span.to)}
        onChange={(date) => onChange({ ...span, to: getInclusiveEnd(date) })}
      />
    </>
  );
}
