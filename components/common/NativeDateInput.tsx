import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { getUnixTime } from "date-fns/getUnixTime";
import { Platform } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { DateInputProps } from "@/types/platform/dateInput.types";

/** The system date picker: a dialog on Android, an inline control on iOS. */
export function NativeDateInput({
  label,
  value,
  maximumDate,
  onChange,
}: DateInputProps) {
  const { formatter } = useLocalization();
  const palette = usePalette();
  const pickerProps = {
    mode: "date",
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === "android") {
    return (
      <AppButton
        variant="tinted"
        icon="calendar-outline"
        label={formatter.formatDate(getUnixTime(value))}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={palette.brand}
      themeVariant={palette.scheme}
    />
  );
}
