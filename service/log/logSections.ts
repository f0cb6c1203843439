import { range } from "d3-array";
import type { InferOutput } from "valibot";
import { readNextReading } from "@/service/database/logs/clockReading.queries";
import { readLogReadings } from "@/service/database/logs/log.queries";
import { findSegmentAfter } from "@/service/database/logs/segment.queries";
import type { SensorSection } from "@/types/backup/section.types";
import type { ClockReading, ReadingReference } from "@/types/history/log.types";
import {
  checkpointPageSchema,
  readingPageSchema,
  segmentPageSchema,
} from "@/utils/validation/logSchemas";
import { appendToLog, createLog } from "./appendToLog";
import { decodeLogColumns, readSegmentColumns } from "./segmentRecords";

const READINGS_PER_PAGE = 500;

function getReference({ id, position }: ClockReading): ReadingReference {
  return { readingId: id, position };
}

function selectPage<Page>(pages: Page[], cursor: number | null) {
  const index = cursor ?? 0;
  return index < pages.length
    ? { page: pages[index], cursor: index + 1 }
    : null;
}

const readingSection: SensorSection<
  InferOutput<typeof readingPageSchema>,
  number
> = {
  type: "clockReadings",
  schema: readingPageSchema,
  async readPage(sql, { sensorId }, cursor) {
    const pages = (await readLogReadings(sql, sensorId)).flatMap(
      ({ traits, landmarks, readings }) =>
        range(0, readings.length, READINGS_PER_PAGE).map((start) => ({
          ...(start > 0 && { reference: getReference(readings[0]) }),
          traits,
          landmarks,
          readings: readings.slice(start, start + READINGS_PER_PAGE),
        })),
    );
    return selectPage(pages, cursor);
  },
  async mergePage(sql, { sensorId }, { reference, ...log }) {
    if (reference)
      await appendToLog(sql, sensorId, { reference, readings: log.readings });
    else await createLog(sql, sensorId, log);
    return 0;
  },
};

/** Which of a page's records are new shows only once the sensor's queue has run. */
const segmentSection: SensorSection<
  InferOutput<typeof segmentPageSchema>,
  number
> = {
  type: "segment",
  schema: segmentPageSchema,
  async readPage(sql, { sensorId }, cursor) {
    const segment = await findSegmentAfter(sql, sensorId, cursor ?? 0);
    if (!segment) return null;
    const page = {
      reference: await readNextReading(
        sql,
        segment.logId,
        segment.lastPosition,
      ),
      numbering: segment.numbering,
      firstPosition: segment.firstPosition,
      isDated: segment.state === "dated",
      columns: await readSegmentColumns(sql, segment),
    };
    return { page, cursor: segment.id };
  },
  async mergePage(sql, { sensorId }, page) {
    await appendToLog(sql, sensorId, {
      reference: page.reference,
      records: decodeLogColumns(page.columns, page),
    });
    return 0;
  },
  countItems: ({ isDated, columns }) => ({
    recordCount: isDated ? columns.stamps.length : 0,
  }),
};

const checkpointSection: SensorSection<
  InferOutput<typeof checkpointPageSchema>,
  number
> = {
  type: "checkpoint",
  schema: checkpointPageSchema,
  async readPage(sql, { sensorId }, cursor) {
    const pages = (await readLogReadings(sql, sensorId)).map(
      ({ readings, startPosition, receivedRanges }) => ({
        reference: getReference(readings[readings.length - 1]),
        startPosition,
        receivedRanges,
      }),
    );
    return selectPage(pages, cursor);
  },
  async mergePage(sql, { sensorId }, page) {
    await appendToLog(sql, sensorId, page);
    return 0;
  },
};

/** Checkpoints come last, so that an interrupted restore claims no record that it lacks. */
export const LOG_SECTIONS: SensorSection[] = [
  readingSection,
  segmentSection,
  checkpointSection,
];
