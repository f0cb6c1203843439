import { CSV_MIME_TYPE, CSV_NAME_MARKS } from "@/constants/export";
import { ALL_TIME } from "@/constants/time";
import {
  getSensorQueue,
  readPendingQueues,
} from "@/service/database/job.queries";
import { readPlaceState } from "@/service/logbook/logbookStore";
import { readPlaceEvidence } from "@/service/placeHistory/placeEvidence";
import { listSources } from "@/service/placeHistory/placeSources";
import { countSourceRecords } from "@/service/placeHistory/placeStatistics";
import { readColumns } from "@/service/statistics/columnReader";
import type { StorageContext } from "@/service/storageContext";
import type { TaskControl } from "@/types/common/task.types";
import type { CsvRequest, ExportPreview } from "@/types/export/export.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place, PlaceId } from "@/types/place/place.types";
import type { FileService } from "@/types/platform/services.types";
import { AppError } from "@/utils/async/appError";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { hasDoubt } from "@/utils/format/outcomeText";
import { isDownloadUnfinished } from "@/utils/place/period";
import { assertSingleSite } from "@/utils/place/sites";
import { readCaveats } from "./csvCaveats";
import { createCsvEncoder } from "./csvEncoder";
import { streamCsvRows, type CsvSource } from "./csvRows";
import { buildFileName } from "./fileName";
import { generateFile } from "./shareGeneratedFile";
import { shareSetAsideCsv } from "./shareSetAsideCsv";

export function createCsvService(storage: StorageContext, files: FileService) {
  const { database, placeRegistry, placeReader, restoreTracker } = storage;

  async function readSources(
    places: Place[],
    span: TimeSpan,
    { includesCaveats = false } = {},
  ): Promise<CsvSource[]> {
    const sources: CsvSource[] = [];
    for (const { id, name } of places)
      await placeReader.readRecords(id, span, async (sql, place) => {
        const evidence =
          includesCaveats && (await readPlaceEvidence(sql, place.state, span));
        for (const source of listSources(place, span)) {
          const caveats = evidence
            ? await readCaveats(sql, place.state, evidence, source)
            : [];
          sources.push({ ...source, placeName: name, caveats });
        }
      });
    return sources;
  }

  async function countRecords(sources: CsvSource[]): Promise<number> {
    let totalCount = 0;
    for (const source of sources)
      totalCount += (
        await database.runRead((sql) => countSourceRecords(sql, source))
      ).recordCount;
    return totalCount;
  }

  /** Like `countRecords`, but it also counts the records that hold a range, which needs each day's summary. */
  async function readTotals(sources: CsvSource[]) {
    const totals = { recordCount: 0, rangeCount: 0 };
    for (const source of sources) {
      const buckets = await database.runRead((sql) =>
        readColumns(sql, source.history, source, ALL_TIME.to),
      );
      for (const { recordCount, rangeCount } of buckets) {
        totals.recordCount += recordCount;
        totals.rangeCount += rangeCount;
      }
    }
    return totals;
  }

  async function containsDoubt(
    placeIds: PlaceId[],
    span: TimeSpan,
  ): Promise<boolean> {
    for (const placeId of placeIds) {
      const evidence = await database.runRead(async (sql) =>
        readPlaceEvidence(sql, await readPlaceState(sql, placeId), span),
      );
      if (hasDoubt(evidence)) return true;
    }
    return false;
  }

  /** True while a download, a restore or a job has stored only a part of the sources' records. */
  async function mayLackRecords(sources: CsvSource[]): Promise<boolean> {
    const pendingQueues = await database.runRead(readPendingQueues);
    return (
      restoreTracker.unfinishedRestores.getValue().length > 0 ||
      sources.some(
        (source) =>
          isDownloadUnfinished(source.sensor, source) ||
          pendingQueues.includes(getSensorQueue(source.sensor.id)),
      )
    );
  }

  async function writeCsv(
    request: CsvRequest,
    { signal, onProgress }: TaskControl,
  ) {
    const { span } = request;
    const places = placeRegistry.getPlaces(request.placeIds);
    assertSingleSite(places);
    const sources = await readSources(places, span, { includesCaveats: true });
    const { recordCount, rangeCount } = await readTotals(sources);
    if (recordCount === 0)
      throw new AppError(
        "emptyRange",
        `No records between from=${span.from} and to=${span.to}`,
      );

    const hasCaveats = sources.some(({ caveats }) => caveats?.length);
    // The header of the standard form is fixed, so its name is marked instead.
    const hasCaveatColumn = hasCaveats && request.spreadsheet !== null;
    const encoder = createCsvEncoder(request, rangeCount > 0, hasCaveatColumn);
    const extension = [
      hasCaveats && !hasCaveatColumn && CSV_NAME_MARKS.unverified,
      (await mayLackRecords(sources)) && CSV_NAME_MARKS.partial,
      "csv",
    ]
      .filter(Boolean)
      .join(".");
    let writtenCount = 0;
    return generateFile(files, {
      fileName: buildFileName(places, span, extension),
      mimeType: CSV_MIME_TYPE,
      signal,
      async generateContent(writeBytes) {
        writeBytes(encodeUtf8(encoder.header + encoder.newline));
        await streamCsvRows(database, sources, encoder, (rows) => {
          writeBytes(encodeUtf8(rows.join(encoder.newline) + encoder.newline));
          writtenCount += rows.length;
          onProgress(writtenCount / recordCount);
        });
      },
    });
  }

  return {
    async previewExport(
      placeIds: PlaceId[],
      span: TimeSpan,
    ): Promise<ExportPreview> {
      const sources = await readSources(
        placeRegistry.getPlaces(placeIds),
        span,
      );
      return {
        recordCount: await countRecords(sources),
        hasDoubt: await containsDoubt(placeIds, span),
        sourceSpans: sources.map(({ sensor, from, to }) => ({
          sensorId: sensor.id,
          from,
          to,
        })),
      };
    },

    /** Writes the records in time order and opens the share sheet. Rejects with `emptyRange` when there are none. */
    async shareCsv(request: CsvRequest, control: TaskControl): Promise<void> {
      // Re-dating between two pages would drop or repeat rows.
      const shareFile = await database.runWithoutWrites(() =>
        writeCsv(request, control),
      );
      await shareFile();
    },

    shareSetAsideCsv: (sensorId: number, control: TaskControl) =>
      shareSetAsideCsv(storage, files, sensorId, control),
  };
}
