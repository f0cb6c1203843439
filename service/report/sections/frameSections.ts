import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import {
  buildSection,
  layOutHeading,
  layOutLines,
  stackBlocks,
  type Section,
} from "@/service/report/html/blocks";
import { markup } from "@/service/report/html/markup";
import { FONTS, SIGNATURE_HEIGHT } from "@/service/report/html/metrics";
import type { PageHeader } from "@/service/report/html/pages";
import type { Localization } from "@/types/common/localization.types";
import type { ReportContext } from "@/types/export/report.types";
import type { TimeSpan } from "@/types/history/record.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

const RULE_KEYS = [
  "verdict",
  "excursion",
  "gap",
  "mean",
  "compliance",
] as const;
const SIGNATURE_KEYS = ["name", "signature", "date"] as const;

/** Names the zone, and the offsets found in monthly samples of the span's last year. */
function describeTimeZone(
  { from, to }: TimeSpan,
  { formatter }: Localization,
): string {
  const sampleTimes = [
    ...range(Math.max(from, to - 365 * DAY_SECONDS), to, 30 * DAY_SECONDS),
    to,
  ];
  const offsets = new Set(sampleTimes.map(formatter.formatUtcOffset));
  return `${new Intl.DateTimeFormat().resolvedOptions().timeZone} (${[...offsets].join(", ")})`;
}

export function buildTitleSection(
  title: string,
  span: TimeSpan,
  context: ReportContext,
): Section {
  const { t, formatter, width } = context;
  const text = t("report.created", {
    time: formatter.formatDateTime(getCurrentTime()),
    zone: describeTimeZone(span, context),
  });
  return buildSection(
    [
      {
        height: FONTS.title.lineHeight,
        content: markup`<h1 class="title">${title}</h1>`,
      },
    ],
    layOutLines([{ text, tone: "muted" }], width),
  );
}

export function buildClosingSections(
  header: PageHeader,
  { t, width }: ReportContext,
): Section[] {
  const rules = layOutLines(
    RULE_KEYS.map((key) => ({
      text: `• ${t(`report.rules.${key}`)}`,
      font: "small",
    })),
    width,
  );
  const fields = SIGNATURE_KEYS.map(
    (key) => markup`<p>${t(`report.signature.${key}`)}</p>`,
  );
  return [
    buildSection(
      [layOutHeading(t("report.rules.title"), width)],
      [stackBlocks(rules)],
    ),
    buildSection(
      layOutLines([t("report.signature.statement", { ...header })], width),
      [
        {
          height: SIGNATURE_HEIGHT,
          content: markup`<div class="signature">${fields}</div>`,
        },
      ],
    ),
  ];
}
