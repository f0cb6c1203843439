import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { useLocales } from "expo-localization";
import { useState } from "react";
import { useCore } from "@/contexts/CoreContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useTask } from "@/hooks/common/useTask";
import { ALL_CSV_COLUMNS } from "@/service/export/csv.service";
import { useAppSelector } from "@/store/appStore";
import { historyApi } from "@/store/historyApi";
import { selectPreferences, selectStoredSensors } from "@/store/selectors";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import { createFormatter } from "@/utils/format/formatter";
import {
  getCurrentTime,
  getLocalDaySpan,
  getPresetSpan,
  mergeAllSpans,
} from "@/utils/time/timeSpan";

const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO"];

export type ExportRange = RangePreset | "dates";

export function useExport(sensorIds: number[]) {
  const core = useCore();
  const { t, formatter } = useLocalization();
  const [{ regionCode }] = useLocales();
  const preferences = useAppSelector(selectPreferences);
  const sensors = useAppSelector(selectStoredSensors).filter((sensor) =>
    sensorIds.includes(sensor.id),
  );
  const task = useTask();

  const [selection, setSelection] = useState(() => ({
    range: "all" as ExportRange,
    selectedAt: getCurrentTime(),
  }));
  const { range, selectedAt } = selection;
  const historySpan = mergeAllSpans(
    sensors.map((sensor) => sensor.history.span),
  ) ?? { from: selectedAt, to: selectedAt };
  const [dates, setDates] = useState({
    from: fromUnixTime(historySpan.from),
    to: fromUnixTime(historySpan.to),
  });
  const [unit, setUnit] = useState(preferences.displayUnit);
  const [columns, setColumns] = useState(ALL_CSV_COLUMNS);
  const [isForSpreadsheet, setIsForSpreadsheet] = useState(false);
  const [siteName, setSiteName] = useState(preferences.siteName);

  function getSpan(now: number): TimeSpan {
    if (range !== "dates") return getPresetSpan(range, historySpan, now);
    return {
      from: getLocalDaySpan(getUnixTime(dates.from)).from,
      to: getLocalDaySpan(getUnixTime(dates.to)).to,
    };
  }

  const span = getSpan(selectedAt);
  const { currentData: recordCount } = historyApi.useCountRecordsQuery({
    sensorIds,
    span,
  });

  function findBlockingMessage(): string | null {
    if (span.from > span.to) return t("export.reversedDates");
    if (recordCount === 0) return t("error.emptyRange");
    return Object.values(columns).includes(true) ? null : t("export.noColumns");
  }

  const saveSiteName = () =>
    core.preferences.updatePreferences({ siteName: siteName.trim() });

  function shareCsv(): void {
    if (findBlockingMessage()) return;
    const spreadsheet = isForSpreadsheet
      ? { decimalSeparator: formatter.decimalSeparator }
      : null;
    task.runTask(async (control) => {
      await saveSiteName();
      await core.csv.shareCsv(
        {
          sensorIds,
          span: getSpan(getCurrentTime()),
          unit,
          columns,
          spreadsheet,
        },
        control,
      );
    });
  }

  function shareReport(): void {
    if (span.from > span.to) return;
    const period = range === "dates" ? span : range;
    const paperSize = LETTER_PAPER_REGIONS.includes(regionCode ?? "")
      ? "Letter"
      : "A4";
    const localization = {
      t,
      formatter: createFormatter({ ...formatter.options, unit }),
    };
    task.runTask(async (control) => {
      await saveSiteName();
      await core.reports.shareReport(
        { sensorIds, period, siteName: siteName.trim(), paperSize },
        localization,
        control,
      );
    });
  }

  return {
    sensors,
    range,
    selectRange: (selected: ExportRange) =>
      setSelection({ range: selected, selectedAt: getCurrentTime() }),
    span,
    recordCount,
    blockingMessage: findBlockingMessage(),
    dates,
    setDates,
    unit,
    setUnit,
    columns,
    setColumns,
    isForSpreadsheet,
    setIsForSpreadsheet,
    siteName,
    setSiteName,
    task,
    shareCsv,
    shareReport,
  };
}
