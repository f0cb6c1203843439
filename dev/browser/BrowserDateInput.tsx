import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import { DARK_PALETTE } from "@/constants/palette";
import { TEXT_STYLES } from "@/constants/typography";
import { usePalette } from "@/contexts/ThemeContext";
import type { DateInputProps } from "@/types/platform/dateInput.types";

const INPUT_DATE_PATTERN = "yyyy-MM-dd";

export function BrowserDateInput({
  label,
  value,
  maximumDate,
  onChange,
}: DateInputProps) {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={lightFormat(value, INPUT_DATE_PATTERN)}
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
        border: `1px solid ${palette.controlBorder}`,
        borderRadius: CONTROL_RADIUS,
        color: palette.text,
        background: palette.field,
        colorScheme: palette === DARK_PALETTE ? "dark" : "light",
      }}
    />
  );
}
