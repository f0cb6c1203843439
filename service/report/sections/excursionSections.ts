import { group, max, min, sum } from "d3-array";
import { MAX_LISTED_EXCURSION_COUNT } from "@/constants/export";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import type { Line, Section } from "@/service/report/html/blocks";
import { TIME_COLUMN_WIDTH } from "@/service/report/html/metrics";
import {
  buildTable,
  type Cell,
  type Column,
} from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { Excursion } from "@/types/history/excursion.types";
import { describeExcursion } from "@/utils/format/limitText";
import { getLocalDaySpan } from "@/utils/time/timeSpan";
import { groupConsecutive } from "./groupConsecutive";
import type { NoteContext } from "./noteLines";

function describeMissingNotes(
  excursions: Excursion[],
  { t }: Localization,
): string | null {
  const count = excursions.filter(({ needsNote }) => needsNote).length;
  if (count === 0) return null;
  if (excursions.every(({ notes }) => notes.length === 0))
    return t("excursions.noNote");
  return excursions.length === 1
    ? t("report.excursion.grown")
    : t("excursions.unnoted", { count });
}

function listRemarks(excursions: Excursion[], context: NoteContext): Line[] {
  const { t, describeNotes } = context;
  const notesById = new Map(
    excursions.flatMap(({ notes }) => notes).map((note) => [note.id, note]),
  );
  const summedRunCount = sum(excursions, ({ runCount }) =>
    runCount > 1 ? runCount : 0,
  );
  const missingNoteText = describeMissingNotes(excursions, context);
  return [
    excursions.some(({ startsBeforeSpan }) => startsBeforeSpan) &&
      t("report.excursion.startsBefore"),
    excursions.some(({ endsAfterSpan }) => endsAfterSpan) &&
      t("report.excursion.endsAfter"),
    summedRunCount > 0 &&
      t("report.excursion.summed", { total: summedRunCount }),
    ...describeNotes([...notesById.values()]),
    missingNoteText && { text: missingNoteText, font: "strong" },
  ];
}

function buildTotalColumns({ t }: Localization): Column[] {
  return [
    { title: t("report.length"), width: 64, isNumeric: true },
    { title: t("report.peak"), width: 48, isNumeric: true },
    { title: t("report.notes") },
  ];
}

/** The excursions must be of one limit. */
function buildTotalCells(
  excursions: Excursion[],
  context: NoteContext,
): Cell[] {
  const { formatter } = context;
  const { quantity, isUpper } = LIMIT_DEFINITIONS[excursions[0].kind];
  const peakValues = excursions.map(({ peakValue }) => peakValue);
  return [
    formatter.formatDuration(
      sum(excursions, ({ durationSeconds }) => durationSeconds),
    ),
    formatter.formatQuantity(
      quantity,
      isUpper ? max(peakValues) : min(peakValues),
      2,
    ),
    listRemarks(excursions, context),
  ];
}

function buildList(
  title: string,
  excursions: Excursion[],
  context: NoteContext,
): Section {
  const { t, formatter, width } = context;
  return buildTable(
    {
      title,
      columns: [
        { title: t("report.limit"), width: 70 },
        { title: t("report.start"), width: TIME_COLUMN_WIDTH },
        { title: t("report.end"), width: TIME_COLUMN_WIDTH },
        ...buildTotalColumns(context),
      ],
      items: excursions,
      buildCells: (excursion) => [
        describeExcursion(excursion, context),
        formatter.formatDateTime(excursion.firstAt),
        excursion.isOpen
          ? t("excursions.open")
          : formatter.formatDateTime(excursion.endAt),
        ...buildTotalCells([excursion], context),
      ],
    },
    width,
  );
}

function* groupByDayAndLimit(excursions: Excursion[]): Generator<Excursion[]> {
  for (const dayExcursions of groupConsecutive(
    excursions,
    ({ firstAt }) => getLocalDaySpan(firstAt).from,
  ))
    yield* group(
      dayExcursions,
      ({ kind, limitValue }) => `${kind} ${limitValue}`,
    ).values();
}

function buildDailyTotals(
  title: string,
  excursions: Excursion[],
  context: NoteContext,
): Section {
  const { t, formatter, width } = context;
  return buildTable(
    {
      title,
      caption: t("report.excursion.summedByDay", {
        limit: MAX_LISTED_EXCURSION_COUNT,
      }),
      columns: [
        { title: t("statistics.day"), width: 68 },
        { title: t("report.limit"), width: 96 },
        { title: t("report.count"), width: 42, isNumeric: true },
        ...buildTotalColumns(context),
      ],
      items: groupByDayAndLimit(excursions),
      buildCells: (dayExcursions) => [
        formatter.formatDate(dayExcursions[0].firstAt),
        describeExcursion(dayExcursions[0], context),
        formatter.formatCount(dayExcursions.length),
        ...buildTotalCells(dayExcursions, context),
      ],
      isDense: true,
    },
    width,
  );
}

export function buildExcursionSections(
  { excursions, longestExcursions }: PlaceReport,
  context: NoteContext,
): Section[] {
  const title = context.t("excursions.title", { total: excursions.length });
  return excursions.length <= MAX_LISTED_EXCURSION_COUNT
    ? [buildList(title, excursions, context)]
    : [
        buildList(
          context.t("report.excursion.longest"),
          longestExcursions,
          context,
        ),
        buildDailyTotals(title, excursions, context),
      ];
}
