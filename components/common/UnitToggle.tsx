import { RadioGroup } from "@/components/ui/RadioGroup";
import type { TemperatureUnit } from "@/types/sensor/measurement.types";
import { LabeledControl } from "./LabeledControl";

const UNITS: readonly TemperatureUnit[] = ["C", "F"];

interface UnitToggleProps {
  label: string;
  value: TemperatureUnit;
  onChange(unit: TemperatureUnit): void;
  isDisabled?: boolean;
}

export function UnitToggle(props: UnitToggleProps) {
  return (
    <LabeledControl label={props.label}>
      <RadioGroup
        {...props}
        options={UNITS}
        getOptionLabel={(unit) => `°${unit}`}
      />
    </LabeledControl>
  );
}
