import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ReadingPair } from "@/components/sensor/ReadingPair";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { historyApi } from "@/store/api/history.api";
import type { HistoryRecord } from "@/types/history/record.types";
import type { SpanConditions } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { describeRecordValue, getLimitsAt } from "@/utils/chart/readingText";
import { findExceededLimit } from "@/utils/sensor/limits";
import { ReadingSummary } from "./ReadingSummary";

interface RecordSummaryProps {
  record: HistoryRecord;
  conditions: SpanConditions;
}

/** A single record is never green: only a verdict says that a period is in range. */
function RecordSummary({ record, conditions }: RecordSummaryProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const limits = getLimitsAt(conditions, record.timestamp);
  const exceededLimit =
    findExceededLimit(record, limits) ??
    (record.high && findExceededLimit(record.high, limits));
  const captionParts = [
    t("place.newestRecord"),
    formatter.formatDateTime(record.timestamp),
    conditions.uncertainSpans.length > 0 && t("doubt.legend"),
  ];
  return (
    <ReadingSummary
      status={
        exceededLimit && {
          label: t(`round.earlier.${exceededLimit}`),
          tone: "alarm",
        }
      }
      caption={captionParts.filter(Boolean).join(" · ")}
    >
      {record.high ? (
        <AppText variant="readingSmall">
          {
            describeRecordValue("temperature", record, conditions, localization)
              .text
          }
        </AppText>
      ) : (
        <ReadingPair
          temperature={record.temperature}
          humidity={record.humidity ?? undefined}
          alarmContext={{ limits }}
        />
      )}
    </ReadingSummary>
  );
}

interface NewestRecordProps {
  placeId: PlaceId;
  /** The end of the place's span. */
  time: UnixSeconds;
}

export function NewestRecord({ placeId, time }: NewestRecordProps) {
  const { t } = useLocalization();
  const { data, error, refetch } = historyApi.useReadRecordQuery(
    { placeId, time },
    { selectFromResult: ({ data, error }) => ({ data, error }) },
  );
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (data?.record)
    return <RecordSummary record={data.record} conditions={data.conditions} />;
  // It has the record's height, so that the buttons below do not move.
  return (
    <ReadingSummary caption={t("place.newestRecord")}>
      <ReadingPair temperature={null} alarmContext={{}} />
    </ReadingSummary>
  );
}
