import { useState } from "react";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LimitWriteResult } from "@/types/round/round.types";
import { describeError } from "@/utils/format/errorText";
import { describeLimitOutcomes } from "@/utils/format/limitOutcomeText";
import { getCurrentTime } from "@/utils/time/timeSpan";

interface LimitResultRowProps {
  name: string;
  result: LimitWriteResult | undefined;
  isRunning: boolean;
}

export function LimitResultRow({
  name,
  result,
  isRunning,
}: LimitResultRowProps) {
  const localization = useLocalization();
  const { t } = localization;
  const [startedAt] = useState(getCurrentTime);
  if (!result)
    return (
      <SensorHeading
        name={name}
        tone="neutral"
        icon="clock-outline"
        caption={t(isRunning ? "round.status.waiting" : "bulkLimits.skipped")}
      />
    );
  if ("error" in result)
    return (
      <SensorHeading
        name={name}
        tone="alarm"
        icon="alert-outline"
        caption={describeError(result.error, localization)}
      />
    );
  const lines = [
    t(`bulkLimits.storedOn.${result.storedOn}`),
    describeLimitOutcomes(result.outcomes, startedAt, localization),
  ];
  return (
    <SensorHeading
      name={name}
      tone="good"
      icon="check"
      caption={lines.filter(Boolean).join("\n")}
    />
  );
}
