import { DAY_SECONDS } from "@/constants/time";
import { readSegments } from "@/service/database/logs/segment.queries";
import { readExcludedPage } from "@/service/database/records/excludedRecord.queries";
import type { SetAsideRecord } from "@/types/history/evidence.types";
import type { Segment } from "@/types/history/log.types";
import type { ExcludedRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { readSegmentRecords } from "./segmentRecords";

const CAUSES_BY_REASON = {
  undatable: "invalidStamp",
  conflict: "conflict",
  pending: "unfinishedDownload",
} as const;

/** Version 1 kept no bounds for what it set aside. Its conflicts come from a clock that was set back by hours. */
export function describeExclusion({
  reason,
  timestamp,
  receivedBy,
}: Pick<ExcludedRecord, "reason" | "timestamp" | "receivedBy">) {
  const from =
    reason === "conflict" ? Math.min(timestamp, receivedBy) - DAY_SECONDS : 0;
  const doubt = { cause: CAUSES_BY_REASON[reason], seconds: null };
  return { doubt, span: { from, to: receivedBy } };
}

async function readSetAsideSegment(
  sql: SqlConnection,
  segment: Segment,
): Promise<SetAsideRecord[]> {
  const { numbering, span, doubt } = segment;
  return (await readSegmentRecords(sql, segment)).map((record) => ({
    ...record,
    sensorTime: numbering === "seconds" ? null : record.sensorTime,
    doubt: doubt ?? { cause: "conflict", seconds: null },
    span,
  }));
}

/** Reads up to `pageSize` records that are set aside, after skipping `offset` of them. */
export async function readSetAsidePage(
  sql: SqlConnection,
  sensorId: number,
  offset: number,
  pageSize: number,
): Promise<SetAsideRecord[]> {
  let page: SetAsideRecord[] = [];
  let skipCount = offset;
  for (const segment of await readSegments(sql, sensorId)) {
    if (segment.state !== "setAside") continue;
    if (skipCount < segment.recordCount)
      page = page.concat(
        (await readSetAsideSegment(sql, segment)).slice(skipCount),
      );
    skipCount = Math.max(0, skipCount - segment.recordCount);
    if (page.length >= pageSize) return page.slice(0, pageSize);
  }
  const excluded = await readExcludedPage(
    sql,
    sensorId,
    skipCount,
    pageSize - page.length,
  );
  return page.concat(
    excluded.map((record) => ({
      ...record,
      ...describeExclusion(record),
      sensorTime: record.timestamp - record.clockShift,
    })),
  );
}
