import { sum } from "d3-array";
import { PAGE_MARGIN, PAGE_SIZES } from "@/constants/export";
import { DAY_SECONDS } from "@/constants/time";
import { createSlicedRead } from "@/service/database/slicedRead";
import { buildFileName } from "@/service/export/fileName";
import { readLogbookState } from "@/service/logbook/logbookStore";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import type { PlaceReport, ReportRequest } from "@/types/export/report.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import type { FileService } from "@/types/platform/services.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { createSliceTimer } from "@/utils/async/sliceTimer";
import type { FormatOptions } from "@/utils/format/formatter";
import { labelPlaces } from "@/utils/place/distinctNames";
import { resolvePeriod } from "@/utils/place/period";
import { assertSingleSite } from "@/utils/place/sites";
import { getCurrentTime, intersectSpans } from "@/utils/time/timeSpan";
import { readPlaceReport } from "./placeReport";
import { redactLogbook, redactSensorNames } from "./redaction";
import { renderReport } from "./renderReport";
import { createReportLocalization } from "./reportLocalization";

/** Shares of the progress bar. The rest is the printing, which reports none. */
const PROGRESS_SHARES = { reading: 0.6, rendering: 0.3 };
/** The sum, over all places, of days with records. 40 places for a year fit. */
const MAX_PLACE_DAY_COUNT = 15_000;

function countRecordedDays(place: Place, span: TimeSpan): number {
  const recordedSpan = place.span && intersectSpans(place.span, span);
  return recordedSpan ? (recordedSpan.to - recordedSpan.from) / DAY_SECONDS : 0;
}

export function createReportService(
  { database, registry, placeRegistry, placeReader }: StorageContext,
  files: FileService,
) {
  /** Each place is read from one state of the database. Places with the same name get distinct ones. */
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

    const labels = labelPlaces(places, registry.sensors.getValue());
    const runSlicedRead = createSlicedRead(database, createSliceTimer());
    const reports: PlaceReport[] = [];
    for (const place of places) {
      const name = labels.get(place.id) ?? place.name;
      reports.push(
        await placeReader.readSettled(
          place.id,
          // Settling can change the figures of `place`.
          (sql, state) =>
            readPlaceReport(
              sql,
              state,
              { ...placeRegistry.getPlace(place.id), name },
              period,
              span,
            ),
          runSlicedRead,
        ),
      );
      assertNotAborted(control?.signal);
      control?.onProgress(reports.length / places.length);
    }
    return reports;
  }

  return {
    readReports,

    /** Renders the report in slices, prints it to a PDF and opens the share sheet. */
    async shareReport(
      request: ReportRequest,
      formatOptions: FormatOptions,
      { signal, onProgress }: TaskControl,
    ): Promise<void> {
      const { paperSize, includesComparison = false } = request;
      const { reading, rendering } = PROGRESS_SHARES;
      const reports = await readReports(request, {
        signal,
        onProgress: (fraction) => onProgress(reading * fraction),
      });
      const places = placeRegistry.places.getValue();
      const logbook = await database.runRead(readLogbookState);
      const context = {
        ...createReportLocalization(formatOptions),
        width: PAGE_SIZES[paperSize].width - 2 * PAGE_MARGIN,
        height: PAGE_SIZES[paperSize].height - 2 * PAGE_MARGIN,
        includesComparison,
        places,
        sensors: redactSensorNames(
          registry.sensors.getValue(),
          places,
          reports[0].place.site,
          logbook,
        ),
      };
      const redactedReports = reports.map((report) =>
        redactLogbook(report, logbook, context),
      );
      const html = await renderReport(redactedReports, context, {
        yieldIfDue: createSliceTimer(),
        onProgress(fraction) {
          assertNotAborted(signal);
          onProgress(reading + rendering * fraction);
        },
      });
      const fileName = buildFileName(
        reports.map(({ place }) => place),
        reports[0].view.span,
        "pdf",
      );
      await files.sharePdf(html, fileName, paperSize);
    },
  };
}
