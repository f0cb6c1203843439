import { ALL_TIME } from "@/constants/time";
import type { Localization } from "@/types/common/localization.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type {
  EntryText,
  LogbookItemText,
  LogbookTextContext,
} from "@/types/place/logbookText.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { describeCalibration } from "@/utils/format/calibrationText";
import { describeLimitConflict } from "@/utils/format/limitText";
import { describeLimitEntry } from "./limitEntryText";
import { describeMoveEntry, describeSensor } from "./moveEntryText";
import { describeCheckEntry, describeNoteEntry } from "./observationText";

function describeEntry(
  item: LogbookItem,
  context: LogbookTextContext,
): EntryText {
  const { t, formatter } = context;
  const { entry, span } = item;
  const describeStart = (time: UnixSeconds) =>
    t("logbook.from", { time: formatter.formatDateTime(time) });
  switch (entry.type) {
    case "name":
      return { title: t("logbook.name", { name: entry.name }), details: [] };
    case "site":
      return {
        title: t("logbook.site", { site: entry.site || t("site.unnamed") }),
        details: [],
      };
    case "limit":
      return describeLimitEntry(entry, item, context);
    case "limitsKept":
      return {
        title: t("logbook.limitsKept"),
        details: describeLimitConflict(
          entry.placeLimits,
          entry.sensorLimits,
          context,
        ),
      };
    case "move":
    case "removal":
      return describeMoveEntry(entry, item.relocations ?? [], context);
    case "notInUse":
      return {
        title: t("placeChange.title.notInUse"),
        details: [
          span.to === ALL_TIME.to
            ? describeStart(span.from)
            : formatter.formatSpan({ from: span.from, to: span.to + 1 }),
        ],
      };
    case "backInUse":
      return {
        title: t("placeChange.title.backInUse"),
        details: [describeStart(entry.from)],
      };
    case "note":
      return describeNoteEntry(entry.text, item, context);
    case "calibration":
      return {
        title: t("calibration.title"),
        details: [
          t("placeChange.occupant", {
            sensor: describeSensor(entry.sensorId, context),
          }),
          ...describeCalibration(entry, context),
        ],
      };
    case "check":
      return describeCheckEntry(entry.figures, context);
    case "review":
      return {
        title: t("review.entry"),
        details: entry.recoveryTimes.map((time) =>
          t("review.recoveredOn", { date: formatter.formatDate(time) }),
        ),
      };
    case "import":
      return {
        title: t("logbook.import"),
        details: [
          `${entry.fileName} · ${t("common.records", { count: entry.recordCount })}`,
          formatter.formatSpan(span),
        ],
      };
  }
}

function describeSignature(
  { enteredAt, initials }: LogbookEntry,
  { formatter }: Localization,
): string {
  return [formatter.formatDateTime(enteredAt), initials]
    .filter(Boolean)
    .join(" · ");
}

function describeReason(
  { reason }: LogbookEntry,
  { t }: Localization,
): string[] {
  return reason ? [t("logbook.reason", { reason })] : [];
}

/** Puts a logbook entry into words, for the Place screen and the report alike. */
export function describeLogbookItem(
  item: LogbookItem,
  context: LogbookTextContext,
): LogbookItemText {
  const { entry } = item;
  const { title, details } = describeEntry(item, context);
  return {
    title,
    details: [...details, ...describeReason(entry, context)],
    signature: describeSignature(entry, context),
    withdrawals: item.withdrawals.map((withdrawal) =>
      [
        context.t(
          withdrawal.entryId === entry.id
            ? "logbook.withdrawn"
            : "logbook.reinstated",
        ),
        describeSignature(withdrawal, context),
        ...describeReason(withdrawal, context),
      ].join(" · "),
    ),
  };
}
