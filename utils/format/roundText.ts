import type { Localization } from "@/types/common/localization.types";
import type { ExcursionLength } from "@/types/history/excursion.types";
import type { RoundEntry } from "@/types/round/round.types";
import { isAlarm } from "@/utils/sensor/sensorStatus";
import { describeError } from "./errorText";
import { describeExcursion } from "./limitText";

const MAX_LISTED_LABEL_COUNT = 3;
/** Two lines on a 390-point screen, which is the height of the icon beside them. */
const MAX_SUMMARY_LENGTH = 60;
/** How many places the most urgent issue and each other one may name, from the fullest summary to the shortest. */
const SUMMARY_LABEL_COUNTS = [
  { first: MAX_LISTED_LABEL_COUNT, other: MAX_LISTED_LABEL_COUNT },
  { first: MAX_LISTED_LABEL_COUNT, other: 0 },
  { first: 1, other: 0 },
  { first: 0, other: 0 },
];

export interface IssueGroup {
  issue: string;
  entries: RoundEntry[];
}

export function listLabels(
  entries: RoundEntry[],
  { t }: Localization,
  maxCount = MAX_LISTED_LABEL_COUNT,
): string {
  const names = entries
    .slice(0, maxCount)
    .map(({ label }) => label)
    .join(", ");
  const total = entries.length - maxCount;
  return total > 0 ? t("round.andMore", { names, total }) : names;
}

function describeIssueGroup(
  { issue, entries }: IssueGroup,
  maxLabelCount: number,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  if (maxLabelCount === 0)
    return `${issue}\u00a0(${formatter.formatCount(entries.length)})`;
  const names = listLabels(entries, localization, maxLabelCount);
  return t("round.issueLine", { issue, names });
}

/** Names the places of each issue while they fit, and otherwise counts them. `groups` are in order of urgency. */
export function summarizeIssues(
  groups: IssueGroup[],
  localization: Localization,
): string {
  const summaries = SUMMARY_LABEL_COUNTS.map(({ first, other }) =>
    groups
      .map((group, rank) =>
        describeIssueGroup(group, rank === 0 ? first : other, localization),
      )
      .join(" · "),
  );
  return (
    summaries.find(({ length }) => length <= MAX_SUMMARY_LENGTH) ??
    summaries[summaries.length - 1]
  );
}

export function describeExcursionLength(
  excursion: ExcursionLength,
  localization: Localization,
): string {
  return localization.t("round.excursion", {
    excursion: describeExcursion(excursion, localization),
    duration: localization.formatter.formatDuration(excursion.durationSeconds),
  });
}

/** A line about another limit than the card's status names its own, so that it is not read as the reason for that status. */
export function listAlarmLines(
  { status, alerts, visit }: RoundEntry,
  localization: Localization,
): string[] {
  const { t } = localization;
  const lines: string[] = [];
  const liveAlarm = alerts.find(isAlarm);
  if (liveAlarm === "alarm") lines.push(t("round.sensorAlarm"));
  else if (liveAlarm && liveAlarm !== status && status !== "idle")
    lines.push(
      t("round.liveAlert", { status: t(`sensor.status.${liveAlarm}`) }),
    );

  const check = status === "reading" ? null : visit?.check;
  for (const excursion of check?.longestExcursions ?? []) {
    const length = describeExcursionLength(excursion, localization);
    lines.push(
      excursion.kind === status
        ? length
        : `${t(`round.earlier.${excursion.kind}`)} · ${length}`,
    );
  }
  return lines;
}

/** Returns why the place has not been read, or null when nothing more is known. */
export function describeUnreadCause(
  { visit, alerts }: RoundEntry,
  localization: Localization,
): string | null {
  const { t } = localization;
  const cause =
    visit?.cause ??
    alerts.find((alert) => alert === "notHeard" || alert === "noReading");
  if (!cause) return null;
  return cause === "error" || cause === "needsPassword"
    ? describeError({ code: visit?.errorCode ?? "unexpected" }, localization)
    : t(`round.cause.${cause}`);
}

/** Says how the place was read, or else when it was last checked. */
export function describeReadout(
  { place, visit }: RoundEntry,
  { t, formatter }: Localization,
): string {
  if (!visit?.readout)
    return place.lastCheckedAt === null
      ? t("round.neverChecked")
      : t("round.lastChecked", {
          time: formatter.formatDateTime(place.lastCheckedAt),
        });
  const time = formatter.formatTime(visit.readout.readAt);
  return visit.readout.source === "spot"
    ? t("round.spotRead", { time })
    : t("round.logRead", { time, count: visit.addedCount });
}
