import { groups } from "d3-array";
import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { findMainIssue } from "@/service/facade/round.facade";
import type { Round } from "@/types/round/round.types";
import { summarizeIssues, type IssueGroup } from "@/utils/format/roundText";
import { isAlarm } from "@/utils/sensor/sensorStatus";
import { describeIssue } from "./entryAppearance";

const ICONS = {
  alarm: "thermometer-alert",
  warning: "alert-outline",
  good: "check",
  neutral: "check",
} as const;

interface IssueLineProps {
  tone: keyof typeof ICONS;
  text: string;
}

function IssueLine({ tone, text }: IssueLineProps) {
  if (text === "") return null;
  return (
    <Row role="listitem" gap={12}>
      <IconBadge icon={ICONS[tone]} tone={tone} />
      <AppText variant="label" tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}

interface RoundIssuesProps {
  round: Round;
}

/** Names each place that needs action once, under its most urgent issue. */
export function RoundIssues({
  round: { entries, readCount, totalCount },
}: RoundIssuesProps) {
  const localization = useLocalization();
  const { t } = localization;
  const alarms: IssueGroup[] = [];
  const warnings: IssueGroup[] = [];
  const issues = entries.flatMap((entry) => {
    const issue = findMainIssue(entry);
    return issue ? { entry, issue } : [];
  });
  for (const [label, members] of groups(issues, ({ issue, entry }) =>
    describeIssue(issue, entry, localization),
  ))
    (isAlarm(members[0].issue) ? alarms : warnings).push({
      issue: label,
      entries: members.map(({ entry }) => entry),
    });
  if (issues.length > 0)
    return (
      <Column role="list">
        <IssueLine tone="alarm" text={summarizeIssues(alarms, localization)} />
        <IssueLine
          tone="warning"
          text={summarizeIssues(warnings, localization)}
        />
      </Column>
    );

  const statuses = entries.map(({ status }) => status);
  // A spot reading says nothing about the time before it.
  const hasSpotReadings = statuses.includes("inRangeNow");
  const hasResult = hasSpotReadings || statuses.includes("inRange");
  if (!hasResult || readCount < totalCount || statuses.includes("reading"))
    return null;
  return (
    <Column role="list">
      <IssueLine
        tone={hasSpotReadings ? "neutral" : "good"}
        text={t(hasSpotReadings ? "round.noAction" : "round.allInRange")}
      />
    </Column>
  );
}
