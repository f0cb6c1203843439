import { sum } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { buildFileName } from "@/service/export/fileName";
import type { StorageContext } from "@/service/storageContext";
import type { Localization } from "@/types/common/localization.types";
import type { TaskControl } from "@/types/common/task.types";
import type { PlaceReport, ReportRequest } from "@/types/export/report.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import type { FileService } from "@/types/platform/services.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { resolvePeriod } from "@/utils/place/period";
import { assertSingleSite } from "@/utils/place/sites";
import { getCurrentTime, intersectSpans } from "@/utils/time/timeSpan";
import { renderReport } from "./html/renderReport";
import { readPlaceReport } from "./placeReport";

/** The sum, over all places, of days with records. 40 places for a year fit. */
const MAX_PLACE_DAY_COUNT = 15_000;

function countRecordedDays(place: Place, span: TimeSpan): number {
  const recordedSpan = place.span && intersectSpans(place.span, span);
  return recordedSpan ? (recordedSpan.to - recordedSpan.from) / DAY_SECONDS : 0;
}

export function createReportService(
  { placeRegistry, placeReader }: StorageContext,
  files: FileService,
) {
  async function readReports(
    { placeIds, period }: Pick<ReportRequest, "placeIds" | "period">,
    control?: TaskControl,
  ): Promise<PlaceReport[]> {
    const places = placeRegistry.getPlaces(placeIds);
    assertSingleSite(places);
    const span = resolvePeriod(places, period, getCurrentTime());
    const dayCount = sum(places, (place) => countRecordedDays(place, span));
    if (dayCount > MAX_PLACE_DAY_COUNT)
      throw new AppError(
        "reportTooLarge",
        `dayCount=${dayCount} exceeds ${MAX_PLACE_DAY_COUNT}`,
      );

    const reports: PlaceReport[] = [];
    for (const place of places) {
      reports.push(await readPlaceReport(placeReader, place, span));
      assertNotAborted(control?.signal);
      // The last step is the printing.
      control?.onProgress(reports.length / (places.length + 1));
    }
    return reports;
  }

  return {
    readReports,

    /** Renders the report, prints it to a PDF and opens the share sheet. */
    async shareReport(
      request: ReportRequest,
      localization: Localization,
      control: TaskControl,
    ): Promise<void> {
      const reports = await readReports(request, control);
      const [{ place, view }] = reports;
      const fileName = buildFileName(
        reports.map((report) => report.place),
        view.span,
        "pdf",
      );
      await files.sharePdf(
        renderReport(reports, place.site, view.span, localization),
        fileName,
        request.paperSize,
      );
    },
  };
}
