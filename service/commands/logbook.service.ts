import { enqueueJob } from "@/service/database/job.queries";
import { createSlicedRead } from "@/service/database/slicedRead";
import { summarizeUnnoted } from "@/service/excursions/listExcursions";
import { readLogbookItems } from "@/service/logbook/logbookItems";
import { draftReview } from "@/service/logbook/logbookLoss";
import {
  appendEntries,
  mergeEntries,
  readLogbookState,
} from "@/service/logbook/logbookStore";
import { isDeviceInterlinked } from "@/service/logbook/sensorReferences";
import { describeNoteSubject } from "@/service/notes/noteSubject";
import { addNoteTargets, NOTE_ALL_JOB } from "@/service/notes/writeNotes";
import { draftInheritedNames, planChange } from "@/service/places/draftChange";
import {
  filterRoundPlaces,
  inheritMembership,
} from "@/service/places/inheritMembership";
import { describeLimitChange } from "@/service/places/limitEntries";
import { getPlaceQueue } from "@/service/places/placeQueues";
import { previewChange } from "@/service/places/previewChange";
import type { StorageContext } from "@/service/storageContext";
import { appendChecks } from "@/service/verdict/appendChecks";
import type {
  LimitRun,
  NoteContent,
  UnnotedSummary,
} from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { LimitChange, PlaceChange } from "@/types/place/change.types";
import type { PlaceCheck } from "@/types/place/check.types";
import type { LogbookEntry, Signature } from "@/types/place/logbook.types";
import type { LogbookFilter } from "@/types/place/logbookItem.types";
import type { Calibration, PlaceId } from "@/types/place/place.types";
import type { VerdictReason } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";
import { createSliceTimer } from "@/utils/async/sliceTimer";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { requiresReason } from "@/utils/place/requiresReason";

function assertText(name: string, text = ""): void {
  if (text.trim() === "")
    throw new AppError("invalidEntry", `${name} is required`);
}

function assertSameSummary(
  shown: UnnotedSummary,
  current: UnnotedSummary | null,
): void {
  const [expected, actual] = [shown, current].map(
    (summary) =>
      summary &&
      `count=${summary.count} durationSeconds=${summary.longest.durationSeconds} peakValue=${summary.farthest.peakValue}`,
  );
  if (actual !== expected)
    throw new AppError("noteOutdated", `Expected ${expected}, found ${actual}`);
}

async function appendNote(
  sql: SqlConnection,
  placeId: PlaceId,
  { text, initials }: NoteContent,
) {
  assertText("text", text);
  const [{ id }] = await appendEntries(sql, [{ type: "note", placeId, text }], {
    initials,
  });
  return { placeId, entryId: id };
}

export type LogbookService = ReturnType<typeof createLogbookService>;

/** Records what people state about places. A command resolves when its entries are stored; excursions follow. */
export function createLogbookService({
  database,
  registry,
  jobs,
  placeRegistry,
  placeReader,
}: StorageContext) {
  /** An entry that names a forgotten sensor would make every later backup unreadable. */
  function assertSubjectsExist(change: PlaceChange): void {
    const place = change.type === "move" ? change.destination : change.placeId;
    if (typeof place === "string") placeRegistry.getPlace(place);
    if ("sensorId" in change) registry.getSensor(change.sensorId);
  }

  return {
    readItems: (placeId: PlaceId, span: TimeSpan, filter?: LogbookFilter) =>
      database.runRead((sql) => readLogbookItems(sql, placeId, span, filter)),

    /** When true, forgetting the sensor keeps its name, places and entries. */
    isSensorInterlinked: (sensorId: number) =>
      database.runRead(async (sql) =>
        isDeviceInterlinked(await readLogbookState(sql), sensorId),
      ),

    /** Resolves to the change that lifts a recovery's mark from the place, or to null when it has none. */
    draftReview: (placeId: PlaceId) =>
      database.runRead((sql) => draftReview(sql, placeId)),

    /** Says from when each limit would apply, and what would judge the earlier records. */
    previewLimits: (change: LimitChange) =>
      database.runRead((sql) => describeLimitChange(sql, change)),

    previewChange: (change: PlaceChange) =>
      previewChange(database, placeRegistry, change),

    /** Resolves to the id of the place that the change was for, which a move may have created. */
    applyChange: (change: PlaceChange, signature: Signature = {}) =>
      registry.updateSensors(async (sql): Promise<PlaceId> => {
        assertSubjectsExist(change);
        if (requiresReason(change)) assertText("reason", signature.reason);
        const { entries, oldState, relocations } = await planChange(
          sql,
          change,
          signature,
        );
        const placesBefore = placeRegistry.places.getValue();
        await mergeEntries(sql, entries);
        await inheritMembership(sql, filterRoundPlaces(placesBefore, registry));
        await appendEntries(
          sql,
          draftInheritedNames(oldState, placesBefore, relocations),
        );
        return change.type === "move" ? entries[0].placeId : change.placeId;
      }),

    /** Writes one note for excursions, gaps or uncertain spans that the user has picked. */
    addNote: (
      placeId: PlaceId,
      subjects: (LimitRun | VerdictReason)[],
      content: NoteContent,
    ) =>
      registry.updateSensors(async (sql) => {
        const note = await appendNote(
          sql,
          placeRegistry.getPlace(placeId).id,
          content,
        );
        await addNoteTargets(sql, note, subjects.map(describeNoteSubject));
      }),

    /** Writes one note for all the excursions that `summarizeUnnoted` described. Rejects with `noteOutdated` if it would now describe them otherwise. */
    async noteAllExcursions(
      placeId: PlaceId,
      shown: UnnotedSummary,
      content: NoteContent,
      onProgress?: (fraction: number) => void,
    ): Promise<void> {
      const queue = getPlaceQueue(placeId);
      const { span, count } = shown;
      const current = await placeReader.readSettled(
        placeId,
        (sql, state) => summarizeUnnoted(sql, state, span),
        createSlicedRead(database, createSliceTimer()),
      );
      assertSameSummary(shown, current);
      await registry.updateSensors(async (sql) => {
        const note = await appendNote(
          sql,
          placeRegistry.getPlace(placeId).id,
          content,
        );
        await enqueueJob(sql, queue, NOTE_ALL_JOB, { ...note, span, count });
      });
      await jobs.runQueue(queue, onProgress);
    },

    recordCalibration: (
      sensorId: number,
      calibration: Calibration,
      signature?: Signature,
    ) =>
      registry.updateSensors(async (sql) => {
        const placeId = getOwnPlaceId(registry.getSensor(sensorId).id);
        await appendEntries(
          sql,
          [{ ...calibration, type: "calibration", placeId, sensorId }],
          signature,
        );
      }),

    /** Writes one entry for each place, all or none, and resolves to them. `onWritten` runs in the same transaction. */
    signChecks: (
      checks: PlaceCheck[],
      initials: string,
      onWritten?: (
        sql: SqlConnection,
        entries: LogbookEntry[],
      ) => Promise<void>,
    ) =>
      registry.updateSensors(async (sql) => {
        assertText("initials", initials);
        for (const { placeId } of checks) placeRegistry.getPlace(placeId);
        const entries = await appendChecks(sql, checks, initials);
        await onWritten?.(sql, entries);
        return entries;
      }),
  };
}
