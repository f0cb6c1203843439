import type { Section } from "@/service/report/html/blocks";
import { TIME_COLUMN_WIDTH } from "@/service/report/html/metrics";
import { buildTable, type Column } from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Verdict } from "@/types/place/verdict.types";
import { describeVerdictReason } from "@/utils/format/verdictText";
import { sumSpanSeconds, unionSpans } from "@/utils/time/spanSet";
import { intersectSpans } from "@/utils/time/timeSpan";
import type { NoteContext } from "./noteLines";

/** More reasons than this get a table of their own. */
const MAX_INLINE_REASON_COUNT = 4;
const MAX_LISTED_REASON_COUNT = 500;

export function describeUnknownTotal(
  { reasons }: Verdict,
  { t, formatter }: Localization,
): string | false {
  return (
    reasons.length > 0 &&
    t("report.unknown.total", {
      duration: formatter.formatDuration(sumSpanSeconds(unionSpans(reasons))),
    })
  );
}

/** Returns the lines that stand beside the verdict. */
export function describeReasons(
  verdict: Verdict,
  localization: Localization,
): string[] {
  const { t, formatter } = localization;
  return verdict.reasons.length > MAX_INLINE_REASON_COUNT
    ? [
        `${describeUnknownTotal(verdict, localization)} ${t("report.unknown.listedBelow")}`,
      ]
    : verdict.reasons.map((reason) =>
        [
          formatter.formatSpan({
            from: reason.from,
            to: Math.min(reason.to + 1, verdict.span.to),
          }),
          formatter.formatDuration(sumSpanSeconds([reason])),
          describeVerdictReason(reason, localization),
        ].join(" · "),
      );
}

function buildSpanColumns({ t }: Localization): Column[] {
  return [
    { title: t("report.start"), width: TIME_COLUMN_WIDTH },
    { title: t("report.end"), width: TIME_COLUMN_WIDTH },
    { title: t("report.length"), width: 72 },
    { title: t("report.reason") },
  ];
}

function formatSpanCells(
  { from, to }: TimeSpan,
  { formatter }: Localization,
): string[] {
  return [
    formatter.formatDateTime(from),
    formatter.formatDateTime(to + 1),
    formatter.formatDuration(to + 1 - from),
  ];
}

export function buildReasonSection(
  { verdict: { reasons } }: PlaceReport,
  context: NoteContext,
): Section {
  const { t, width, describeNotes } = context;
  return buildTable(
    {
      title: t("report.unknown.title", { total: reasons.length }),
      caption:
        reasons.length > MAX_LISTED_REASON_COUNT &&
        t("report.unknown.truncated", { limit: MAX_LISTED_REASON_COUNT }),
      columns: buildSpanColumns(context),
      items:
        reasons.length > MAX_INLINE_REASON_COUNT
          ? reasons.slice(0, MAX_LISTED_REASON_COUNT)
          : [],
      buildCells: (reason) => [
        ...formatSpanCells(reason, context),
        [
          describeVerdictReason(reason, context),
          ...describeNotes(reason.notes),
        ],
      ],
    },
    width,
  );
}

export function buildNotInUseSection(
  { view, logbook }: PlaceReport,
  context: ReportContext,
): Section {
  const items = logbook.filter(
    ({ entry, isWithdrawn }) => entry.type === "notInUse" && !isWithdrawn,
  );
  return buildTable(
    {
      title: context.t("placeChange.title.notInUse"),
      columns: buildSpanColumns(context),
      items: view.notInUseSpans,
      buildCells: (span) => [
        ...formatSpanCells(span, context),
        items
          .filter((item) => intersectSpans(item.span, span))
          .map(({ entry }) => entry.reason ?? null),
      ],
    },
    context.width,
  );
}
