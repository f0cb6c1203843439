import { NO_LIMITS } from "@/constants/limits";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import { describeTimeEvidence } from "@/utils/format/doubtText";
import { describeLimits } from "@/utils/format/limitText";
import {
  markup,
  renderParagraph,
  renderSection,
  renderTable,
  renderUnbroken,
  type Content,
} from "./markup";

const MAX_LISTED_GAP_COUNT = 500;

function describeOrigin(
  entry: LogbookEntry<"limit">,
  { span, replacedLimits = [] }: LogbookItem,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const sentences = [
    t(`report.limitSource.${entry.source}`, {
      time: formatter.formatDateTime(entry.enteredAt),
    }),
  ];
  if (span.from < entry.from) sentences.push(t("report.firstLimits"));
  if (entry.reason)
    sentences.push(
      t("report.backdated", {
        time: formatter.formatDateTime(entry.from),
        reason: entry.reason,
      }),
      ...replacedLimits.map(({ kind, value, from }) =>
        t("report.superseded", {
          limits: describeLimits({ ...NO_LIMITS, [kind]: value }, localization),
          time: formatter.formatDateTime(from),
        }),
      ),
    );
  return sentences.join(" ");
}

export function renderLimits(
  { view, logbook }: PlaceReport,
  localization: Localization,
): Content {
  const { t, formatter } = localization;
  const rows = logbook.flatMap((item) => {
    const { entry } = item;
    if (entry.type !== "limit" || item.isWithdrawn) return [];
    const limitText = describeLimits(
      { ...NO_LIMITS, [entry.kind]: entry.value },
      localization,
    );
    return [
      [
        renderUnbroken(
          formatter.formatDateTime(Math.max(item.span.from, view.span.from)),
        ),
        renderUnbroken(`${t(`limits.kind.${entry.kind}`)} · ${limitText}`),
        markup`<span class="text">${describeOrigin(entry, item, localization)}</span>`,
      ],
    ];
  });
  return renderSection(
    t("report.limits"),
    rows.length > 0
      ? renderTable(
          [t("report.inForceFrom"), t("report.limits"), t("report.origin")],
          rows,
        )
      : renderParagraph(t("report.noLimits")),
  );
}

export function renderGaps(
  { view, verdict }: PlaceReport,
  { t, formatter }: Localization,
): Content {
  if (view.isSpotData) return null;
  const gaps = verdict.reasons.filter(
    (reason) => !("quantity" in reason || "doubt" in reason),
  );
  const rows = gaps
    .slice(0, MAX_LISTED_GAP_COUNT)
    .map(({ from, to }) => [
      formatter.formatDateTime(from),
      formatter.formatDateTime(to + 1),
      formatter.formatDuration(to + 1 - from),
    ]);
  const missingValueCount =
    (view.statistics.temperature?.missingCount ?? 0) +
    (view.statistics.humidity?.missingCount ?? 0);
  return renderSection(
    t("report.gaps", { total: gaps.length }),
    gaps.length > 0
      ? renderTable(
          [t("report.start"), t("report.end"), t("report.length")],
          rows,
        )
      : renderParagraph(t("download.noGaps")),
    gaps.length > rows.length &&
      renderParagraph(
        t("report.gapsTruncated", { limit: MAX_LISTED_GAP_COUNT }),
      ),
    missingValueCount > 0 &&
      renderParagraph(t("report.missingValues", { count: missingValueCount })),
  );
}

export function renderCorrections(
  { timeEvidence }: PlaceReport,
  localization: Localization,
): Content {
  const { t } = localization;
  const sentences = describeTimeEvidence(timeEvidence, localization);
  return renderSection(
    t("report.corrections"),
    (sentences.length > 0 ? sentences : [t("report.noCorrections")]).map(
      renderParagraph,
    ),
  );
}
