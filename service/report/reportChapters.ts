import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import type { Section } from "./html/blocks";
import type { PageHeader } from "./html/pages";
import { buildChartSection } from "./sections/chartSection";
import { buildComparisonSections } from "./sections/comparisonSections";
import { buildDaySection } from "./sections/daySection";
import { buildExcursionSections } from "./sections/excursionSections";
import {
  buildClosingSections,
  buildTitleSection,
} from "./sections/frameSections";
import { buildLogbookSection } from "./sections/logbookSection";
import { createNoteDescriber } from "./sections/noteLines";
import {
  buildOverviewSection,
  buildSpotSection,
} from "./sections/overviewSections";
import { buildRecordTimeSection } from "./sections/recordTimeSection";
import { buildSourceSection } from "./sections/sourceSection";
import { buildStatisticsSection } from "./sections/statisticsSection";
import {
  buildNotInUseSection,
  buildReasonSection,
} from "./sections/unknownTimeSections";
import { buildVerdictSection } from "./sections/verdictSection";

/** Sections that start on a new page and share a page header. */
interface Chapter {
  header: PageHeader;
  sections: Section[];
}

function buildPlaceSections(
  report: PlaceReport,
  context: ReportContext,
): Section[] {
  const describeNotes = createNoteDescriber(context);
  return [
    buildVerdictSection,
    buildChartSection,
    buildStatisticsSection,
    buildExcursionSections,
    buildReasonSection,
    buildNotInUseSection,
    buildSourceSection,
    buildRecordTimeSection,
    buildLogbookSection,
    buildDaySection,
  ].flatMap((buildSections) =>
    buildSections(report, { ...context, describeNotes }),
  );
}

/** What the site's table of spot readings has no room for. These places share pages, so each title names its place. */
function buildSpotDetails(
  report: PlaceReport,
  context: ReportContext,
): Section[] {
  const { t } = context;
  const addName = (title: string) => `${report.place.name} · ${title}`;
  const sections = [
    buildSourceSection(report, context, addName(t("report.source.title"))),
    buildRecordTimeSection(report, context, addName(t("report.times.title"))),
    buildLogbookSection(report, context, addName(t("logbook.title"))),
  ];
  if (report.days.some(({ checks }) => checks.length > 0))
    sections.push(
      buildDaySection(report, context, addName(t("statistics.byDay"))),
    );
  return sections;
}

/** Lazily yields the report's chapters. With several places, the first is an overview, which carries the signature. */
export function* generateChapters(
  reports: PlaceReport[],
  title: string,
  context: ReportContext,
): Generator<Chapter> {
  const { t, formatter, includesComparison } = context;
  const [{ place, view }] = reports;
  const buildHeader = (name: string): PageHeader => ({
    subject: [place.site, name].filter(Boolean).join(" · "),
    period: formatter.formatSpan(view.span),
  });
  const buildOpening = (header: PageHeader, sections: Section[]): Chapter => ({
    header,
    sections: [
      buildTitleSection(title, view.span, context),
      ...sections,
      ...buildClosingSections(header, context),
    ],
  });

  if (reports.length === 1) {
    yield buildOpening(
      buildHeader(place.name),
      buildPlaceSections(reports[0], context),
    );
    return;
  }
  const logReports = reports.filter((report) => !report.view.isSpotData);
  const spotReports = reports.filter((report) => report.view.isSpotData);
  yield buildOpening(
    buildHeader(t("report.places", { total: reports.length })),
    [
      ...(includesComparison ? buildComparisonSections(reports, context) : []),
      buildOverviewSection(logReports, context),
      buildSpotSection(spotReports, context),
    ],
  );
  for (const report of logReports)
    yield {
      header: buildHeader(report.place.name),
      sections: buildPlaceSections(report, context),
    };
  yield {
    header: buildHeader(t("report.spot.title")),
    sections: spotReports.flatMap((report) =>
      buildSpotDetails(report, context),
    ),
  };
}
