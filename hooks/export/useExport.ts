import { useLocales } from "expo-localization";
import { useState } from "react";
import { ALL_CSV_COLUMNS } from "@/constants/export";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import { useTask } from "@/hooks/common/useTask";
import { historyApi } from "@/store/api/history.api";
import { useAppSelector } from "@/store/appStore";
import { selectStoredSensors } from "@/store/selectors";
import { createFormatter } from "@/utils/format/formatter";
import { useExportRange } from "./useExportRange";
import { useSiteName } from "./useSiteName";

const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO"];

export type ExportForm = ReturnType<typeof useExport>;

export function useExport(sensorIds: number[]) {
  const facade = useFacade();
  const { t, formatter } = useLocalization();
  const [{ regionCode }] = useLocales();
  const sensors = useAppSelector(selectStoredSensors).filter((sensor) =>
    sensorIds.includes(sensor.id),
  );
  const task = useTask();
  const range = useExportRange(sensors);
  const site = useSiteName();
  const [unit, setUnit] = useState(formatter.unit);
  const [columns, setColumns] = useState(ALL_CSV_COLUMNS);
  const { preferences, updatePreferences } = useStoredPreferences();
  const isForSpreadsheet = preferences.isCsvForSpreadsheet;

  const { span } = range;
  const isSpanReversed = span.from > span.to;
  const { currentData: recordCount } = historyApi.useCountRecordsQuery({
    sensorIds,
    span,
  });

  function findBlockingMessage(): string | null {
    if (isSpanReversed) return t("export.reversedDates");
    if (recordCount === 0) return t("error.emptyRange");
    return Object.values(columns).includes(true) ? null : t("export.noColumns");
  }

  function shareCsv(): void {
    const spreadsheet = isForSpreadsheet
      ? { decimalSeparator: formatter.decimalSeparator }
      : null;
    site.saveName();
    task.runTask((control) =>
      facade.csv.shareCsv(
        {
          sensorIds,
          span: range.getCurrentSpan(),
          siteName: site.name,
          unit,
          columns,
          spreadsheet,
        },
        control,
      ),
    );
  }

  function shareReport(): void {
    const period = range.option === "dates" ? span : range.option;
    const paperSize = LETTER_PAPER_REGIONS.includes(regionCode ?? "")
      ? "Letter"
      : "A4";
    const localization = {
      t,
      formatter: createFormatter({ ...formatter.options, unit }),
    };
    site.saveName();
    task.runTask((control) =>
      facade.reports.shareReport(
        { sensorIds, period, siteName: site.name, paperSize },
        localization,
        control,
      ),
    );
  }

  return {
    sensors,
    range,
    site,
    recordCount,
    isSpanReversed,
    blockingMessage: findBlockingMessage(),
    unit,
    setUnit,
    columns,
    setColumns,
    isForSpreadsheet,
    setIsForSpreadsheet: (isCsvForSpreadsheet: boolean) =>
      updatePreferences({ isCsvForSpreadsheet }),
    task,
    shareCsv,
    shareReport,
  };
}
