import { LIMIT_DEFINITIONS } from "@/constants/limits";
import type { Line, Section } from "@/service/report/html/blocks";
import { buildTable, type Cell } from "@/service/report/html/table";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import { describeLogbookItem } from "@/utils/format/logbook/logbookText";
import { intersectSpans } from "@/utils/time/timeSpan";

/** True for a note on an excursion of the period that a later change or a deletion has removed. */
function isOrphanedNote(
  { entry, span, subjects, isWithdrawn }: LogbookItem,
  { view, attachedNoteIds }: PlaceReport,
): boolean {
  return (
    subjects !== undefined &&
    subjects.first.kind in LIMIT_DEFINITIONS &&
    intersectSpans(span, view.span) !== null &&
    !isWithdrawn &&
    !attachedNoteIds.has(entry.id)
  );
}

function buildEntryCells(
  item: LogbookItem,
  report: PlaceReport,
  context: ReportContext,
): Cell[] {
  const { title, details, signature, withdrawals } = describeLogbookItem(item, {
    ...context,
    place: report.place,
  });
  const tone = item.isWithdrawn ? "withdrawn" : undefined;
  const remarks = isOrphanedNote(item, report)
    ? [...withdrawals, context.t("report.logbook.orphanedNote")]
    : withdrawals;
  return [
    signature,
    [{ text: title, tone }],
    [
      ...details.map((text): Line => ({ text, tone })),
      ...remarks.map((text): Line => ({ text, font: "strong" })),
    ],
  ];
}

/** Checks are in the table by day, and are repeated here only with their withdrawals. */
export function buildLogbookSection(
  report: PlaceReport,
  context: ReportContext,
  title: string = context.t("logbook.title"),
): Section {
  const { t, width } = context;
  return buildTable(
    {
      title,
      columns: [
        { title: t("report.logbook.entered"), width: 112 },
        { title: t("report.logbook.entry"), width: 164 },
        { title: t("report.logbook.details") },
      ],
      items: report.logbook.filter(
        ({ entry, withdrawals }) =>
          entry.type !== "check" || withdrawals.length > 0,
      ),
      buildCells: (item) => buildEntryCells(item, report, context),
    },
    width,
  );
}
