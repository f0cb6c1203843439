import { LabeledControl } from "@/components/common/LabeledControl";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { useLocalization } from "@/contexts/LocalizationContext";
import { formatUtcOffset } from "@/service/facade/import.facade";
import type { LogTimeZone } from "@/types/import/logFile.types";
import { getChosenValue, type OptionControlProps } from "./OptionControls";

const COMMON_ZONES: LogTimeZone[] = [
  { kind: "phone" },
  { kind: "fixed", offsetSeconds: 0 },
];

export function ZoneControl({
  inspection,
  isDisabled,
  onChange,
  onEnterZone,
}: OptionControlProps) {
  const { t } = useLocalization();

  function describeZone(zone: LogTimeZone): string {
    if (zone.kind === "phone") return t("fileImport.phoneZone");
    if (zone.kind === "named") return zone.name;
    return zone.offsetSeconds === 0
      ? "UTC"
      : formatUtcOffset(zone.offsetSeconds);
  }

  const chosenZone = getChosenValue(inspection, "timeZone");
  const zonesByLabel = new Map(
    [...COMMON_ZONES, inspection.detectedZone, chosenZone]
      .filter((zone) => zone !== null)
      .map((zone) => [describeZone(zone), zone]),
  );

  function chooseLabel(label: string): void {
    const timeZone = zonesByLabel.get(label);
    if (timeZone) onChange({ timeZone });
    else onEnterZone();
  }

  return (
    <LabeledControl label={t("fileImport.timeZone")}>
      <RadioGroup
        appearance="chips"
        label={t("fileImport.timeZone")}
        options={[...zonesByLabel.keys(), t("fileImport.otherZone")]}
        value={chosenZone && describeZone(chosenZone)}
        getOptionLabel={String}
        isDisabled={isDisabled}
        onChange={chooseLabel}
      />
    </LabeledControl>
  );
}
