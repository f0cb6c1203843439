import { LabeledControl } from "@/components/common/LabeledControl";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { NO_LIMITS } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { describeDelay, describeLimits } from "@/utils/format/limitText";
import type { LimitPreset } from "@/utils/validation/limitForm";

interface PresetPickerProps {
  presets: LimitPreset[];
  value: LimitPreset | null;
  onChange(preset: LimitPreset): void;
}

export function PresetPicker({ presets, value, onChange }: PresetPickerProps) {
  const localization = useLocalization();
  const { t } = localization;

  function describePreset(preset: LimitPreset): string {
    const range = describeLimits({ ...NO_LIMITS, ...preset }, localization);
    return preset.delaySeconds > 0
      ? `${range}\n${describeDelay(preset.delaySeconds, localization)}`
      : range;
  }

  return (
    <LabeledControl label={t("limits.presets")}>
      <RadioGroup
        appearance="tiles"
        label={t("limits.presets")}
        options={presets}
        value={value}
        getOptionLabel={({ id }) => t(`limits.preset.${id}`)}
        getOptionHint={describePreset}
        onChange={onChange}
      />
    </LabeledControl>
  );
}
