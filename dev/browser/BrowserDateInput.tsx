import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useRef } from "react";
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { usePalette } from "@/contexts/PaletteContext";
import type { DateInputProps } from "@/types/platform/dateInput.types";

const INPUT_DATE_PATTERN = "yyyy-MM-dd";

export function BrowserDateInput({
  label,
  value,
  maximumDate,
  onChange,
}: DateInputProps) {
  const palette = usePalette();
  const inputRef = useRef<HTMLInputElement>(null);
  const text = lightFormat(value, INPUT_DATE_PATTERN);
  // A controlled input would reset while a date is half typed.
  useEffect(() => {
    if (inputRef.current && inputRef.current.value !== text)
      inputRef.current.value = text;
  }, [text]);
  return (
    <input
      ref={inputRef}
      type="date"
      aria-label={label}
      max={lightFormat(maximumDate, INPUT_DATE_PATTERN)}
      onChange={({ target }) =>
        target.value &&
        target.validity.valid &&
        onChange(parseISO(target.value))
      }
      style={{
        ...TEXT_STYLES.body,
        minHeight: MIN_TOUCH_SIZE,
        padding: "0 12px",
        border: `1px solid ${palette.outline}`,
        borderRadius: CONTROL_RADIUS,
        color: palette.bodyText,
        background: palette.field,
        colorScheme: palette.scheme,
      }}
    />
  );
}
