import { group, max, min, sum } from "d3-array";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { Excursion } from "@/types/history/excursion.types";
import { describeExcursion } from "@/utils/format/limitText";
import { getLocalDaySpan } from "@/utils/time/timeSpan";
import {
  markup,
  renderParagraph,
  renderSection,
  renderTable,
  type Content,
} from "./markup";

/** Above this count, excursions are summed by day. */
const MAX_LISTED_EXCURSION_COUNT = 100;

/** Renders the duration, peak and notes cells for excursions of one kind. */
function renderTotals(
  excursions: Excursion[],
  { t, formatter }: Localization,
): Content[] {
  const { quantity, isUpper } = LIMIT_DEFINITIONS[excursions[0].kind];
  const peakValues = excursions.map((excursion) => excursion.peakValue);
  const noteGroups = group(
    excursions.flatMap(({ notes }) => notes),
    (note) => note.id,
  );
  const notes = [...noteGroups.values()].map(
    ([note]) =>
      markup`<div class="text">${note.text} <small>${note.initials}, ${formatter.formatDateTime(note.enteredAt)}</small></div>`,
  );
  const unnotedCount = excursions.filter(
    (excursion) => excursion.needsNote,
  ).length;
  const unnotedText =
    notes.length === 0
      ? t("excursions.noNote")
      : t("excursions.unnoted", { count: unnotedCount });
  return [
    formatter.formatDuration(
      sum(excursions, (excursion) => excursion.durationSeconds),
    ),
    formatter.formatQuantity(
      quantity,
      isUpper ? max(peakValues) : min(peakValues),
      2,
    ),
    [notes, unnotedCount > 0 && markup`<i>${unnotedText}</i>`],
  ];
}

function renderIndividually(
  excursions: Excursion[],
  totalHeaders: string[],
  localization: Localization,
): Content {
  const { t, formatter } = localization;
  const renderTime = (time: number) =>
    markup`${formatter.formatDate(time)}<br>${formatter.formatTime(time)}`;
  const rows = excursions.map((excursion) => [
    describeExcursion(excursion, localization),
    renderTime(excursion.firstAt),
    excursion.isOpen ? t("excursions.open") : renderTime(excursion.endAt),
    ...renderTotals([excursion], localization),
  ]);
  return renderTable(
    [t("report.limit"), t("report.start"), t("report.end"), ...totalHeaders],
    rows,
    "excursions",
  );
}

function renderByDay(
  excursions: Excursion[],
  totalHeaders: string[],
  localization: Localization,
): Content {
  const { t, formatter } = localization;
  const dayGroups = group(excursions, ({ firstAt, kind, limitValue }) =>
    [getLocalDaySpan(firstAt).from, kind, limitValue].join(),
  );
  const rows = [...dayGroups.values()].map((dayExcursions) => [
    formatter.formatDate(dayExcursions[0].firstAt),
    describeExcursion(dayExcursions[0], localization),
    formatter.formatCount(dayExcursions.length),
    ...renderTotals(dayExcursions, localization),
  ]);
  return [
    renderParagraph(
      t("report.summedByDay", { limit: MAX_LISTED_EXCURSION_COUNT }),
    ),
    renderTable(
      [
        t("statistics.day"),
        t("report.limit"),
        t("report.count"),
        ...totalHeaders,
      ],
      rows,
      "excursions",
    ),
  ];
}

export function renderExcursions(
  { excursions, verdict, view }: PlaceReport,
  localization: Localization,
): Content {
  const { t } = localization;
  if (verdict.status === "none" || view.isSpotData) return null;
  const title = t("excursions.title", { total: excursions.length });
  if (excursions.length === 0)
    return renderSection(title, renderParagraph(t("excursions.none")));
  const renderRows =
    excursions.length > MAX_LISTED_EXCURSION_COUNT
      ? renderByDay
      : renderIndividually;
  return renderSection(
    title,
    renderRows(
      excursions,
      [t("report.length"), t("report.peak"), t("notes.text")],
      localization,
    ),
  );
}
