import { useLocales } from "expo-localization";
import { useState } from "react";
import { ALL_CSV_COLUMNS } from "@/constants/export";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import { useTask } from "@/hooks/common/useTask";
import { historyApi } from "@/store/api/history.api";
import { useAppSelector } from "@/store/appStore";
import { selectPlaces } from "@/store/placeSelectors";
import type { PlaceId } from "@/types/place/place.types";
import { createFormatter } from "@/utils/format/formatter";
import { useExportRange } from "./useExportRange";
import { useSiteName } from "./useSiteName";

const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO"];

export type ExportForm = ReturnType<typeof useExport>;

export function useExport(placeIds: PlaceId[]) {
  const facade = useFacade();
  const { t, formatter } = useLocalization();
  const [{ regionCode }] = useLocales();
  const places = useAppSelector(selectPlaces).filter((place) =>
    placeIds.includes(place.id),
  );
  const task = useTask();
  const range = useExportRange(places);
  const site = useSiteName(places.at(0)?.site ?? "");
  const [unit, setUnit] = useState(formatter.unit);
  const [columns, setColumns] = useState(ALL_CSV_COLUMNS);
  const { preferences, updatePreferences } = useStoredPreferences();
  const isForSpreadsheet = preferences.isCsvForSpreadsheet;

  const { span } = range;
  const isSpanReversed = span.from > span.to;
  const { currentData: recordCount } = historyApi.useCountRecordsQuery({
    placeIds,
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
    task.runTask(async (control) => {
      await site.saveName();
      await facade.csv.shareCsv(
        {
          placeIds,
          span: range.getCurrentSpan(),

          unit,
          columns,
          spreadsheet,
        },
        control,
      );
    });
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
    task.runTask(async (control) => {
      await site.saveName();
      await facade.reports.shareReport(
        { placeIds, period, paperSize },
        localization,
        control,
      );
    });
  }

  return {
    places,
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
