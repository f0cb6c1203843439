import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useRef } from "react";
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { usePalette } from "@/contexts/PaletteContext";
import type { DateInputProps } from "@/types/platform/dateInput.types";

const INPUT_FORMATS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateInput({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateInputProps) {
  const palette = usePalette();
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, pattern } = INPUT_FORMATS[mode];
  const text = lightFormat(value, pattern);
  // A controlled input would reset while a date is half typed.
  useEffect(() => {
    if (inputRef.current && inputRef.current.value !== text)
      inputRef.current.value = text;
  }, [text]);
  return (
    <input
      ref={inputRef}
      type={type}
      aria-label={label}
      min={minimumDate && lightFormat(minimumDate, pattern)}
      max={maximumDate && lightFormat(maximumDate, pattern)}
      onChange={({ target }) =>
        target.value &&
        target.validity.valid &&
        onChange(parseISO(target.value))
      }
      style={{
        ...TEXT_STYLES.body,
        boxSizing: "border-box",
        maxWidth: "100%",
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
