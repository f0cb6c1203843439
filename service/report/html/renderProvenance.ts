import type { Localization } from "@/types/common/localization.types";
import type { SensorReport } from "@/types/export/report.types";
import type { LimitPeriod } from "@/types/history/excursion.types";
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
  { from, change }: LimitPeriod,
  { t, formatter }: Localization,
): string {
  const { source, recordedAtMs, effectiveFrom, backdateReason } = change;
  const sentences = [
    t(`report.limitSource.${source}`, {
      time: formatter.formatDateTime(recordedAtMs / 1000),
    }),
    from < effectiveFrom && t("report.firstLimits"),
    backdateReason !== null &&
      t("report.backdated", {
        time: formatter.formatDateTime(effectiveFrom),
        reason: backdateReason,
      }),
  ];
  return sentences.filter(Boolean).join(" ");
}

export function renderLimits(
  { view, supersededLimits }: SensorReport,
  localization: Localization,
): Content {
  const { t, formatter } = localization;
  const rows = view.limitPeriods.map((period) => [
    renderUnbroken(formatter.formatDateTime(period.from)),
    renderUnbroken(describeLimits(period.change, localization)),
    markup`<span class="text">${describeOrigin(period, localization)}</span>`,
  ]);
  return renderSection(
    t("report.limits"),
    rows.length > 0
      ? renderTable(
          [t("report.inForceFrom"), t("report.limits"), t("report.origin")],
          rows,
        )
      : renderParagraph(t("report.noLimits")),
    supersededLimits.map((change) =>
      renderParagraph(
        t("report.superseded", {
          limits: describeLimits(change, localization),
          time: formatter.formatDateTime(change.effectiveFrom),
        }),
      ),
    ),
  );
}

export function renderGaps(
  { view, gaps }: SensorReport,
  { t, formatter }: Localization,
): Content {
  if (view.isSpotData) return null;
  const rows = gaps
    .slice(0, MAX_LISTED_GAP_COUNT)
    .map(({ from, to }) => [
      formatter.formatDateTime(from),
      formatter.formatDateTime(to),
      formatter.formatDuration(to - from),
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
  { timeEvidence }: SensorReport,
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
