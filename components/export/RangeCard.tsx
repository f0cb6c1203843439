import { DateField } from "@/components/common/DateField";
import { UnitToggle } from "@/components/common/UnitToggle";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { Column } from "@/components/ui/Stack";
import { RANGE_PRESETS } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ExportForm } from "@/hooks/export/useExport";
import type { RangeOption } from "@/hooks/export/useExportRange";

const RANGE_OPTIONS: readonly RangeOption[] = [...RANGE_PRESETS, "dates"];

interface RangeCardProps {
  form: ExportForm;
}

export function RangeCard({
  form: { places, range, recordCount, unit, setUnit },
}: RangeCardProps) {
  const { t, formatter } = useLocalization();
  const { dates, setDates } = range;
  const title =
    places.length === 1
      ? places[0].name
      : t("common.sensors", { count: places.length });
  return (
    <AppCard title={title}>
      <RadioGroup
        label={t("range.label")}
        options={RANGE_OPTIONS}
        value={range.option}
        getOptionLabel={(option) => t(`range.${option}`)}
        onChange={range.selectOption}
      />
      {range.option === "dates" && (
        <>
          <DateField
            label={t("range.from")}
            value={dates.from}
            onChange={(from) => setDates({ ...dates, from })}
          />
          <DateField
            label={t("range.to")}
            value={dates.to}
            onChange={(to) => setDates({ ...dates, to })}
          />
          <AppButton
            variant="tinted"
            icon="calendar-outline"
            label={t("range.lastMonth")}
            onPress={range.selectLastMonth}
          />
        </>
      )}
      <Column gap={2} accessible aria-live="polite">
        <AppText variant="strong">
          {recordCount === undefined
            ? t("common.loading")
            : t("common.records", { count: recordCount })}
        </AppText>
        <AppText variant="caption" isMuted>
          {formatter.formatSpan(range.span)}
        </AppText>
      </Column>
      <UnitToggle label={t("common.unit")} value={unit} onChange={setUnit} />
    </AppCard>
  );
}
