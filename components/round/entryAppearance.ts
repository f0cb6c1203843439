import type { MeasurementIconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/palette";
import { findMainIssue } from "@/service/facade/round.facade";
import type { Localization } from "@/types/common/localization.types";
import type {
  EntryStatus,
  RoundEntry,
  RoundIssue,
} from "@/types/round/round.types";
import type { LiveAlarm } from "@/types/sensor/measurement.types";
import { describeAbsentLimits } from "@/utils/format/limitText";
import { findExceededLimit } from "@/utils/sensor/limits";
import { isAlarm } from "@/utils/sensor/sensorStatus";

const APPEARANCES: Record<
  EntryStatus | LiveAlarm,
  { tone: Tone; icon: MeasurementIconName }
> = {
  idle: { tone: "neutral", icon: "thermometer" },
  notInUse: { tone: "neutral", icon: "pause" },
  waiting: { tone: "neutral", icon: "clock-outline" },
  reading: { tone: "info", icon: "download" },
  notRead: { tone: "warning", icon: "thermometer-off" },
  temperatureHigh: { tone: "alarm", icon: "thermometer-high" },
  temperatureLow: { tone: "alarm", icon: "snowflake" },
  humidityHigh: { tone: "alarm", icon: "water-alert" },
  humidityLow: { tone: "alarm", icon: "water-alert" },
  alarm: { tone: "alarm", icon: "bell-ring" },
  incomplete: { tone: "warning", icon: "alert-outline" },
  noLimits: { tone: "neutral", icon: "thermometer" },
  inRangeNow: { tone: "neutral", icon: "thermometer" },
  inRange: { tone: "good", icon: "check" },
};

/** A live alarm is shown in place of these. */
const REPLACEABLE_STATUSES: EntryStatus[] = [
  "idle",
  "noLimits",
  "inRange",
  "inRangeNow",
];

export function getIssueTone(issue: RoundIssue): Tone {
  if (isAlarm(issue)) return "alarm";
  return issue === "noLimits" ? "neutral" : "warning";
}

/** A limit that the present reading no longer exceeds is put in the past tense. */
export function describeIssue(
  issue: RoundIssue,
  { place, visit, alerts }: RoundEntry,
  localization: Localization,
): string {
  const { t } = localization;
  if (issue === "noLimits") return describeAbsentLimits(place, localization);
  if (issue === "alarm") return t("sensor.status.alarm");
  if (!isAlarm(issue)) return t(`round.issue.${issue}`);
  const reading = visit?.readout?.reading;
  const isPresent =
    alerts.includes(issue) ||
    (reading && findExceededLimit(reading, place.limits) === issue);
  return t(isPresent ? `sensor.status.${issue}` : `round.earlier.${issue}`);
}

export function describeEntryStatus(
  entry: RoundEntry,
  localization: Localization,
) {
  const issue = findMainIssue(entry);
  const status =
    issue && isAlarm(issue) && REPLACEABLE_STATUSES.includes(entry.status)
      ? issue
      : entry.status;
  const { tone, icon } = APPEARANCES[status];
  return {
    tone,
    icon,
    edgeTone: issue ? getIssueTone(issue) : tone,
    statusLabel:
      isAlarm(status) || status === "noLimits"
        ? describeIssue(status, entry, localization)
        : localization.t(`round.status.${status}`),
  };
}
