import { groups } from "d3-array";
import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { findMainIssue } from "@/service/facade/round.facade";
import type { Round } from "@/types/round/round.types";
import { listLabels } from "@/utils/format/roundText";
import { isLimitKind } from "@/utils/sensor/limits";
import { describeIssue } from "./entryAppearance";

const ICONS = {
  alarm: "thermometer-alert",
  warning: "alert-outline",
  good: "check",
  neutral: "check",
} as const;

interface IssueLineProps {
  tone: keyof typeof ICONS;
  texts: string[];
}

function IssueLine({ tone, texts }: IssueLineProps) {
  if (texts.length === 0) return null;
  return (
    <Row role="listitem" gap={12}>
      <IconBadge icon={ICONS[tone]} tone={tone} />
      <AppText variant="label" tone={tone}>
        {texts.join(" · ")}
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
  const alarms: string[] = [];
  const warnings: string[] = [];
  const issues = entries.flatMap((entry) => {
    const issue = findMainIssue(entry);
    return issue ? { entry, issue } : [];
  });
  for (const [label, members] of groups(issues, ({ issue, entry }) =>
    describeIssue(issue, entry, localization),
  )) {
    const names = listLabels(
      members.map(({ entry }) => entry),
      localization,
    );
    (isLimitKind(members[0].issue) ? alarms : warnings).push(
      t("round.issueLine", { issue: label, names }),
    );
  }
  if (alarms.length + warnings.length > 0)
    return (
      <Column role="list">
        <IssueLine tone="alarm" texts={alarms} />
        <IssueLine tone="warning" texts={warnings} />
      </Column>
    );

  const statuses = entries.map(({ status }) => status);
  if (readCount === 0 || readCount < totalCount || statuses.includes("reading"))
    return null;
  // A spot reading says nothing about the time before it.
  const hasSpotReadings = statuses.includes("inRangeNow");
  return (
    <Column role="list">
      <IssueLine
        tone={hasSpotReadings ? "neutral" : "good"}
        texts={[t(hasSpotReadings ? "round.noAction" : "round.allInRange")]}
      />
    </Column>
  );
}
