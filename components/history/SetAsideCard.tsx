import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stack";
import { MIN_VALID_TIMESTAMP } from "@/constants/history";
import { QUANTITIES } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Localization } from "@/types/common/localization.types";
import type { SetAsideRecord } from "@/types/history/evidence.types";
import { describeDoubt, describePossibleSpan } from "@/utils/format/doubtText";
import { MISSING_VALUE } from "@/utils/format/formatter";

function describeStamp(
  sensorTime: number | null,
  { t, formatter }: Localization,
): string {
  if (sensorTime === null) return MISSING_VALUE;
  return sensorTime < MIN_VALID_TIMESTAMP
    ? t("setAside.afterRestart", {
        duration: formatter.formatDuration(sensorTime),
      })
    : formatter.formatDateTime(sensorTime);
}

function describeValues(
  record: SetAsideRecord,
  { formatter }: Localization,
): string {
  const measurements = record.high ? [record, record.high] : [record];
  return QUANTITIES.map((quantity) =>
    measurements
      .map((measurement) =>
        formatter.formatQuantity(quantity, measurement[quantity], 2),
      )
      .join(" – "),
  ).join(" · ");
}

interface SetAsideCardProps {
  /** They share one cause and one span. */
  records: SetAsideRecord[];
}

export function SetAsideCard({ records }: SetAsideCardProps) {
  const localization = useLocalization();
  const [{ doubt, span }] = records;
  return (
    <AppCard>
      <Column gap={4}>
        <AppText variant="strongLabel">
          {describeDoubt(doubt, localization)}
        </AppText>
        <AppText variant="detail" isMuted>
          {describePossibleSpan(span, localization)}
        </AppText>
      </Column>
      {records.map((record, index) => (
        <Row key={index} accessible isSpread isWrapping gap={2}>
          <AppText variant="label">
            {describeStamp(record.sensorTime, localization)}
          </AppText>
          <AppText variant="detail">
            {describeValues(record, localization)}
          </AppText>
        </Row>
      ))}
    </AppCard>
  );
}
