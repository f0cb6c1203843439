import { useLocales } from "expo-localization";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { ALL_CSV_COLUMNS } from "@/constants/export";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useTask } from "@/hooks/common/useTask";
import { exportApi } from "@/store/api/export.api";
import { useAppSelector } from "@/store/appStore";
import { selectPlaces } from "@/store/placeSelectors";
import { selectPreferences } from "@/store/selectors";
import type { PlaceId } from "@/types/place/place.types";
import { resolvePeriod } from "@/utils/place/period";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { useExportRange } from "./useExportRange";
import { useSiteName } from "./useSiteName";

const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO"];

export function useExport(requestedIds: PlaceId[], isFromCompare: boolean) {
  const facade = useFacade();
  const { t, formatter } = useLocalization();
  const [{ regionCode }] = useLocales();
  const places = useAppSelector(
    (state) =>
      selectPlaces(state).filter(({ id }) => requestedIds.includes(id)),
    shallowEqual,
  );
  const placeIds = places.map(({ id }) => id);
  const { isCsvForSpreadsheet } = useAppSelector(selectPreferences);
  const task = useTask();
  const range = useExportRange(places);
  const site = useSiteName(places.at(0)?.site ?? "");
  const [unit, setUnit] = useState(formatter.unit);
  const [columns, setColumns] = useState(ALL_CSV_COLUMNS);
  const [includesComparison, setIncludesComparison] = useState(isFromCompare);

  const { latestCount, isCounted, sourceSpans, hasDoubt, countError, refetch } =
    exportApi.usePreviewExportQuery(
      { placeIds, span: range.span },
      {
        // The previous sources stay, and with them any warning, while another range is being counted.
        selectFromResult: ({ currentData, data, error, isError }) => ({
          countError: isError ? error : undefined,
          latestCount: data?.recordCount,
          isCounted: currentData !== undefined,
          sourceSpans: data?.sourceSpans,
          hasDoubt: data?.hasDoubt ?? false,
        }),
      },
    );
  // A preset's count stays while its span moves with the clock, or a screen reader would announce each reload.
  const [countedPeriod, setCountedPeriod] = useState(range.period);
  if (isCounted && countedPeriod !== range.period)
    setCountedPeriod(range.period);
  const recordCount = countedPeriod === range.period ? latestCount : undefined;

  function findCsvProblem(): string | null {
    if (range.isReversed) return t("export.reversedDates");
    if (recordCount === 0) return t("error.emptyRange");
    return Object.values(columns).includes(true) ? null : t("export.noColumns");
  }

  function shareCsv(): void {
    const span =
      range.option === "dates"
        ? range.span
        : resolvePeriod(places, range.option, getCurrentTime());
    const spreadsheet = isCsvForSpreadsheet
      ? { decimalSeparator: formatter.decimalSeparator }
      : null;
    task.runTask(async (control) => {
      await site.saveName();
      await facade.csv.shareCsv(
        { placeIds, span, unit, columns, spreadsheet },
        control,
      );
    });
  }

  function shareReport(): void {
    const paperSize = LETTER_PAPER_REGIONS.includes(regionCode ?? "")
      ? "Letter"
      : "A4";
    task.runTask(async (control) => {
      await site.saveName();
      await facade.reports.shareReport(
        { placeIds, period: range.period, paperSize, includesComparison },
        { ...formatter.options, unit },
        control,
      );
    });
  }

  return {
    places,
    sourceSpans,
    hasDoubt,
    range,
    site,
    recordCount,
    countError,
    recountRecords: refetch,
    csvProblem: findCsvProblem(),
    unit,
    setUnit,
    columns,
    setColumns,
    includesComparison,
    setIncludesComparison,
    task,
    shareCsv,
    shareReport,
  };
}
