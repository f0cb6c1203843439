import { LabeledControl } from "@/components/common/LabeledControl";
import { AppText } from "@/components/ui/AppText";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Inspection } from "@/hooks/import/useLogFile";
import { DATE_ORDERS } from "@/service/facade/import.facade";
import type {
  GroupColumn,
  LogChoice,
  LogOptions,
  LogUnit,
} from "@/types/import/logFile.types";

const UNITS: LogUnit[] = ["C", "F", "K"];

export interface OptionControlProps {
  inspection: Inspection;
  isDisabled: boolean;
  onChange(changes: LogOptions): void;
  onEnterZone(): void;
}

/** Returns null for an open question, so that the reader's suggestion never passes for an answer. */
export function getChosenValue<Choice extends LogChoice>(
  { options, preview }: Inspection,
  choice: Choice,
) {
  const isDetected = preview && !preview.questions.includes(choice);
  return options[choice] ?? (isDetected ? preview[choice] : null);
}

export function UnitControl({
  inspection,
  isDisabled,
  onChange,
}: OptionControlProps) {
  const label = useLocalization().t("fileImport.unit");
  return (
    <LabeledControl label={label}>
      <RadioGroup
        label={label}
        options={UNITS}
        value={getChosenValue(inspection, "unit")}
        getOptionLabel={(unit) => (unit === "K" ? unit : `°${unit}`)}
        isDisabled={isDisabled}
        onChange={(unit) => onChange({ unit })}
      />
    </LabeledControl>
  );
}

export function DateOrderControl({
  inspection,
  isDisabled,
  onChange,
}: OptionControlProps) {
  const { t } = useLocalization();
  const { preview, askedQuestions } = inspection;
  const isAsked = preview && askedQuestions.includes("dateOrder");
  return (
    <LabeledControl label={t("fileImport.dateOrder")}>
      <RadioGroup
        appearance="chips"
        label={t("fileImport.dateOrder")}
        options={isAsked ? preview.possibleDateOrders : DATE_ORDERS}
        value={getChosenValue(inspection, "dateOrder")}
        getOptionLabel={(order) => t(`fileImport.order.${order}`)}
        isDisabled={isDisabled}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
      {preview && (
        <AppText variant="caption" isMuted>
          {t("fileImport.firstRow", { text: preview.firstTimeText })}
        </AppText>
      )}
    </LabeledControl>
  );
}

interface DeviceColumnControlProps extends OptionControlProps {
  column: GroupColumn;
}

export function DeviceColumnControl({
  column: { index, name, examples },
  inspection,
  isDisabled,
  onChange,
}: DeviceColumnControlProps) {
  const { t } = useLocalization();
  const { deviceColumns } = inspection.options;
  const label = t("fileImport.deviceColumn", { name });
  return (
    <LabeledControl label={label}>
      <RadioGroup
        label={label}
        options={[true, false]}
        value={deviceColumns?.[index] ?? null}
        getOptionLabel={(isDevice) =>
          t(isDevice ? "fileImport.severalSensors" : "fileImport.oneSensor")
        }
        isDisabled={isDisabled}
        onChange={(isDevice) =>
          onChange({ deviceColumns: { ...deviceColumns, [index]: isDevice } })
        }
      />
      <AppText variant="caption" isMuted>
        {t("fileImport.columnValues", { values: examples.join(" · ") })}
      </AppText>
    </LabeledControl>
  );
}
