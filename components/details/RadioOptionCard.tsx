import { sort, union } from "d3-array";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { useLocalization } from "@/contexts/LocalizationContext";
import { describeDecibels, describeInterval } from "@/utils/format/radioText";

const VALUE_FORMATTERS = {
  interval: describeInterval,
  power: describeDecibels,
};

interface RadioOptionCardProps {
  setting: keyof typeof VALUE_FORMATTERS;
  options: number[];
  /** Always offered, even when another app chose a value outside `options`. */
  storedValue: number;
  value: number;
  onChange(value: number): void;
}

export function RadioOptionCard({
  setting,
  options,
  storedValue,
  value,
  onChange,
}: RadioOptionCardProps) {
  const localization = useLocalization();
  const title = localization.t(`radio.${setting}`);
  return (
    <AppCard title={title}>
      <AppText variant="detail" isMuted>
        {localization.t(`radio.${setting}Hint`)}
      </AppText>
      <RadioGroup
        appearance="chips"
        label={title}
        options={sort(union(options, [storedValue]))}
        value={value}
        getOptionLabel={(option) =>
          VALUE_FORMATTERS[setting](option, localization)
        }
        onChange={onChange}
      />
    </AppCard>
  );
}
