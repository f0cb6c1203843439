import { RadioGroup } from "@/components/ui/RadioGroup";
import { RANGE_OPTIONS } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { RangeOption } from "@/types/history/record.types";

interface RangePickerProps {
  value: RangeOption | null;
  onChange(option: RangeOption): void;
}

export function RangePicker({ value, onChange }: RangePickerProps) {
  const { t } = useLocalization();
  return (
    <RadioGroup
      label={t("range.label")}
      options={RANGE_OPTIONS}
      value={value}
      getOptionLabel={(option) => t(`range.${option}`)}
      onChange={onChange}
    />
  );
}
