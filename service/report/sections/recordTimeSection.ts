import {
  buildSection,
  layOutHeading,
  layOutLines,
  type Section,
} from "@/service/report/html/blocks";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import { describeTimeEvidence } from "@/utils/format/doubtText";
import { describeVerdictReason } from "@/utils/format/verdictText";

export function buildRecordTimeSection(
  { timeEvidence, sources }: PlaceReport,
  context: ReportContext,
  title: string = context.t("report.times.title"),
): Section {
  const { t, formatter, width } = context;
  // A set-aside span is cut to the period, so its records may lie outside it.
  const setAsideLines = timeEvidence.setAsideSpans.map(
    (span) =>
      `${formatter.formatSpan(span)}: ${describeVerdictReason({ ...span, type: "setAside" }, context)} ${t("doubt.setAside", { count: span.recordCount })}`,
  );
  const evidenceLines = [
    ...setAsideLines,
    ...describeTimeEvidence({ ...timeEvidence, setAsideSpans: [] }, context),
  ];
  const kinds = sources
    .filter(({ recordCount }) => recordCount > 0)
    .map(({ kind }) => kind);
  return buildSection(
    evidenceLines.length > 0 ? [layOutHeading(title, width)] : [],
    layOutLines(
      [
        ...evidenceLines,
        evidenceLines.length === 0 &&
          kinds.includes("log") &&
          t("report.times.verified"),
        kinds.includes("file") && t("report.times.fromFile"),
      ],
      width,
    ),
  );
}
