import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { getUnixTime } from "date-fns/getUnixTime";
import { Platform } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { DateInputProps } from "@/types/platform/dateInput.types";

/** Android has no combined picker. Each of its two dialogs keeps the other part of `value`. */
function AndroidDateInput({ label, mode, onChange, ...dates }: DateInputProps) {
  const { formatter } = useLocalization();
  const dateText = formatter.formatDate(getUnixTime(dates.value));
  const timeText = formatter.formatTime(getUnixTime(dates.value));

  function openPicker(pickerMode: "date" | "time"): void {
    DateTimePickerAndroid.open({
      ...dates,
      mode: pickerMode,
      is24Hour: formatter.options.uses24HourClock ?? undefined,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Row isWrapping>
      <AppButton
        variant="tinted"
        icon="calendar-outline"
        label={dateText}
        accessibilityLabel={`${label}, ${dateText}`}
        onPress={() => openPicker("date")}
      />
      {mode === "datetime" && (
        <AppButton
          variant="tinted"
          icon="time-outline"
          label={timeText}
          accessibilityLabel={`${label}, ${timeText}`}
          onPress={() => openPicker("time")}
        />
      )}
    </Row>
  );
}

function IosDateInput({ label, onChange, ...pickerProps }: DateInputProps) {
  const { brand, scheme } = usePalette();
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={brand}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const NativeDateInput =
  Platform.OS === "android" ? AndroidDateInput : IosDateInput;
