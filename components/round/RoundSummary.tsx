import { sum } from "d3-array";
import { AppText } from "@/components/ui/AppText";
import { RowLabel } from "@/components/ui/RowLabel";
import { Column, Row } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { RoundEntry } from "@/types/round/round.types";
import { describeError } from "@/utils/format/errorText";
import { isBatteryLow } from "@/utils/sensor/battery";

interface SummaryRowProps {
  label: string;
  count: number;
  tone: Tone;
  lines?: string[];
}

function SummaryRow({ label, count, tone, lines = [] }: SummaryRowProps) {
  const { formatter } = useLocalization();
  return (
    <Column role="listitem" accessible gap={2}>
      <Row>
        <RowLabel label={label} />
        <AppText variant="figure" tone={count > 0 ? tone : "neutral"}>
          {formatter.formatCount(count)}
        </AppText>
      </Row>
      {count > 0 &&
        lines.map((line, index) => (
          <AppText key={index} variant="caption" isMuted>
            {line}
          </AppText>
        ))}
    </Column>
  );
}

function joinNames(entries: RoundEntry[]): string[] {
  return [entries.map(({ sensor }) => sensor.name).join(", ")];
}

interface RoundSummaryProps {
  entries: RoundEntry[];
}

export function RoundSummary({ entries }: RoundSummaryProps) {
  const localization = useLocalization();
  const { t } = localization;
  const undiscovered = entries.filter(
    ({ status }) => status === "undiscovered",
  );
  const withExcursions = entries.filter(
    ({ result }) => result?.newExcursionCount,
  );
  const withLowBattery = entries.filter(({ sensor }) => isBatteryLow(sensor));
  const failures = entries.flatMap(({ sensor, status, result }) =>
    result?.errorCode && status !== "done"
      ? `${sensor.name} · ${describeError({ code: result.errorCode }, localization)}`
      : [],
  );
  return (
    <Column role="list">
      <SummaryRow
        label={t("round.summary.done")}
        tone="good"
        count={entries.filter(({ status }) => status === "done").length}
      />
      <SummaryRow
        label={t("round.summary.failed")}
        tone="alarm"
        count={failures.length}
        lines={failures}
      />
      <SummaryRow
        label={t("round.summary.undiscovered")}
        tone="alarm"
        count={undiscovered.length}
        lines={joinNames(undiscovered)}
      />
      <SummaryRow
        label={t("round.summary.newExcursions")}
        tone="alarm"
        count={sum(entries, ({ result }) => result?.newExcursionCount)}
        lines={joinNames(withExcursions)}
      />
      <SummaryRow
        label={t("round.summary.lowBattery")}
        tone="warning"
        count={withLowBattery.length}
        lines={joinNames(withLowBattery)}
      />
    </Column>
  );
}
