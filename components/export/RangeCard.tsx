import type { SerializedError } from "@reduxjs/toolkit";
import { memo } from "react";
import { shallowEqual } from "react-redux";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { RangePicker } from "@/components/common/RangePicker";
import { SpanFields } from "@/components/common/SpanFields";
import { UnitToggle } from "@/components/common/UnitToggle";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ExportRange } from "@/hooks/export/useExportRange";
import type { ErrorInfo } from "@/types/common/error.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import type { TemperatureUnit } from "@/types/sensor/measurement.types";
import { getLastMonthSpan } from "@/utils/time/pickedSpan";
import { mergeAllSpans } from "@/utils/time/timeSpan";
import { IncludedPlaces } from "./IncludedPlaces";

interface RangeCardProps {
  places: Place[];
  range: ExportRange;
  chartSpan?: TimeSpan;
  /** Undefined while the records are being counted. */
  recordCount?: number;
  countError?: ErrorInfo | SerializedError;
  onRecount(): void;
  unit: TemperatureUnit;
  onUnitChange(unit: TemperatureUnit): void;
}

export const RangeCard = memo(function RangeCard({
  places,
  range,
  chartSpan,
  recordCount,
  countError,
  onRecount,
  unit,
  onUnitChange,
}: RangeCardProps) {
  const { t, formatter } = useLocalization();
  const offersChartSpan =
    chartSpan !== undefined &&
    !shallowEqual(chartSpan, range.span) &&
    !shallowEqual(chartSpan, mergeAllSpans(places.map(({ span }) => span)));
  return (
    <AppCard>
      <IncludedPlaces places={places} />
      <RangePicker value={range.option} onChange={range.selectOption} />
      {range.option === "dates" && (
        <>
          <SpanFields span={range.span} onChange={range.pickSpan} />
          <AppButton
            variant="tinted"
            icon="calendar-outline"
            label={t("range.lastMonth")}
            onPress={() => range.pickSpan(getLastMonthSpan())}
          />
        </>
      )}
      {offersChartSpan && (
        <AppButton
          variant="tinted"
          icon="analytics-outline"
          label={t("export.chartSpan")}
          onPress={() => range.pickSpan(chartSpan)}
        />
      )}
      {countError ? (
        <ErrorNotice
          title={t("export.countFailed")}
          error={countError}
          onRetry={onRecount}
        />
      ) : (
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
      )}
      <UnitToggle
        label={t("common.unit")}
        value={unit}
        onChange={onUnitChange}
      />
    </AppCard>
  );
});
