import { group } from "d3-array";
import { MAX_STEP_SECONDS } from "@/constants/history";
import { NOTE_TARGET_PAGE_SIZE } from "@/constants/places";
import { DAY_SECONDS } from "@/constants/time";
import { readExcursions } from "@/service/database/places/excursion.queries";
import { insertTargets } from "@/service/database/places/noteTarget.queries";
import { readAdjacentTimestamps } from "@/service/database/records/record.queries";
import { createRecordAnchors } from "@/service/log/recordAnchors";
import { readPlaceState } from "@/service/logbook/logbookStore";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import type { Job, JobStep } from "@/types/common/job.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteSubject, NoteTarget } from "@/types/place/note.types";
import type { PlaceSource } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { containsTime, mergeAllSpans } from "@/utils/time/timeSpan";
import { refreshNoteFlags } from "./noteFlags";
import { describeNoteSubject } from "./noteSubject";

/** Anchoring reads the records around each excursion, so a slice is bounded in time too. */
const MAX_SLICE_SECONDS = 14 * DAY_SECONDS;

type NoteKey = Pick<NoteTarget, "placeId" | "entryId">;

/** An excursion starts with a record. Other subjects start at one, or soon after the last before a gap. */
async function findAnchorTime(
  sql: SqlConnection,
  sensorId: number,
  { from, limitValue }: NoteSubject,
) {
  if (limitValue !== null) return from;
  const { preceding } = await readAdjacentTimestamps(
    sql,
    sensorId,
    { from: from + 1, to: from },
    1,
  );
  return preceding.find((time) => from - time <= MAX_STEP_SECONDS);
}

async function anchorSubjects(
  sql: SqlConnection,
  source: PlaceSource | undefined,
  subjects: NoteSubject[],
) {
  const sensorId = source?.sensor.id ?? null;
  if (source?.kind !== "log")
    return subjects.map((subject) => ({ ...subject, sensorId, anchor: null }));
  const times: (UnixSeconds | undefined)[] = [];
  for (const subject of subjects)
    times.push(await findAnchorTime(sql, source.sensor.id, subject));
  const anchors = await createRecordAnchors(
    sql,
    source.sensor.id,
    times.filter((time) => time !== undefined),
  );
  const anchorsByTime = new Map(
    anchors.map((anchor) => [anchor.timestamp, anchor]),
  );
  return subjects.map((subject, index) => ({
    ...subject,
    sensorId,
    anchor: anchorsByTime.get(times[index] ?? NaN) ?? null,
  }));
}

/** Stores what a note is about, and marks those excursions as noted. Resolves to the number of new targets. */
export async function addNoteTargets(
  sql: SqlConnection,
  note: NoteKey,
  subjects: NoteSubject[],
): Promise<number> {
  const span = mergeAllSpans(subjects);
  if (!span) return 0;
  const state = await readPlaceState(sql, note.placeId);
  const { sources } = await readPlaceHistory(sql, state, span);
  const subjectsBySource = group(subjects, ({ from }) =>
    sources.find((source) => containsTime(source, from)),
  );
  let addedCount = 0;
  for (const [source, ofSource] of subjectsBySource) {
    const anchored = await anchorSubjects(sql, source, ofSource);
    addedCount += await insertTargets(
      sql,
      anchored.map((target) => ({
        ...target,
        ...note,
        currentFrom: target.from,
        isUnresolved: 0,
      })),
    );
  }
  await refreshNoteFlags(sql, state, subjects);
  return addedCount;
}

interface NoteAllInput extends NoteKey {
  span: TimeSpan;
  /** The number of excursions to note, for the progress. */
  count: number;
}

const noteNextPage: JobStep<
  NoteAllInput,
  { from: UnixSeconds; notedCount: number }
> = {
  async runSlice(sql, { span, count, ...note }, cursor) {
    const unnoted = await readExcursions(
      sql,
      await readPlaceState(sql, note.placeId),
      { from: Math.max(span.from, cursor?.from ?? 0), to: span.to },
      { order: "oldest", isUnnotedOnly: true, maxCount: NOTE_TARGET_PAGE_SIZE },
    );
    const excursions = unnoted.filter(
      ({ firstAt }) => firstAt - unnoted[0].firstAt <= MAX_SLICE_SECONDS,
    );
    const addedCount = await addNoteTargets(
      sql,
      note,
      excursions.map(describeNoteSubject),
    );
    if (addedCount === 0) return null;
    const notedCount = (cursor?.notedCount ?? 0) + excursions.length;
    return {
      cursor: { from: excursions[excursions.length - 1].firstAt, notedCount },
      fraction: Math.min(1, notedCount / count),
    };
  },
};

/** Makes every unnoted excursion of a span a target of one stored note. */
export const NOTE_ALL_JOB: Job<NoteAllInput> = {
  name: "noteAllExcursions",
  steps: [noteNextPage],
};
