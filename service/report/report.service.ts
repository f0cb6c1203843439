import { sum } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { buildFileName } from "@/service/export/fileName";
import type { StorageContext } from "@/service/storageContext";
import type { Localization } from "@/types/common/localization.types";
import type { TaskControl } from "@/types/common/task.types";
import type { ReportRequest, SensorReport } from "@/types/export/report.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { FileService } from "@/types/platform/services.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import {
  getCurrentTime,
  getPresetSpan,
  intersectSpans,
  mergeAllSpans,
} from "@/utils/time/timeSpan";
import { renderReport } from "./html/renderReport";
import { readSensorReport } from "./sensorReport";

/** The sum, over all sensors, of days with records. 40 sensors for a year fit. */
const MAX_SENSOR_DAY_COUNT = 15_000;

function resolvePeriod(
  { history }: StoredSensor,
  period: ReportRequest["period"],
  siteSpan: TimeSpan,
): TimeSpan {
  if (typeof period === "string")
    return getPresetSpan(period, history.span ?? siteSpan);
  // The rest of today has not happened yet, so it is not missing.
  return {
    from: period.from,
    to: Math.max(
      period.from,
      Math.min(period.to, Math.max(getCurrentTime(), siteSpan.to)),
    ),
  };
}

function countRecordedDays({ history }: StoredSensor, span: TimeSpan): number {
  const recordedSpan = history.span && intersectSpans(history.span, span);
  return recordedSpan ? (recordedSpan.to - recordedSpan.from) / DAY_SECONDS : 0;
}

export function createReportService(
  { database, registry }: StorageContext,
  files: FileService,
) {
  async function readReports(
    { sensorIds, period }: Pick<ReportRequest, "sensorIds" | "period">,
    control?: TaskControl,
  ): Promise<SensorReport[]> {
    const sensors = registry.getSensors(sensorIds);
    const siteSpan = mergeAllSpans(
      sensors.map((sensor) => sensor.history.span),
    );
    if (!siteSpan)
      throw new AppError(
        "emptyRange",
        `sensorIds=${sensorIds.join()} have no records`,
      );
    const dayCount = sum(sensors, (sensor) =>
      countRecordedDays(sensor, resolvePeriod(sensor, period, siteSpan)),
    );
    if (dayCount > MAX_SENSOR_DAY_COUNT)
      throw new AppError(
        "reportTooLarge",
        `dayCount=${dayCount} exceeds ${MAX_SENSOR_DAY_COUNT}`,
      );

    const reports: SensorReport[] = [];
    for (const sensor of sensors) {
      reports.push(
        await database.runRead((sql) =>
          readSensorReport(
            sql,
            sensor,
            resolvePeriod(sensor, period, siteSpan),
          ),
        ),
      );
      assertNotAborted(control?.signal);
      // The last step is the printing.
      control?.onProgress(reports.length / (sensors.length + 1));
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
      const span = mergeAllSpans(
        reports.map(({ view }) =>
          view.statistics.recordCount > 0 ? view.span : null,
        ),
      );
      if (!span)
        throw new AppError(
          "emptyRange",
          `period=${JSON.stringify(request.period)} has no records`,
        );
      const fileName = buildFileName(
        reports.map(({ sensor }) => sensor),
        request.siteName,
        span,
        "pdf",
      );
      await files.sharePdf(
        renderReport(reports, request.siteName, span, localization),
        fileName,
        request.paperSize,
      );
    },
  };
}
