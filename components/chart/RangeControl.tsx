import { memo, useState } from "react";
import { Notice } from "@/components/common/Notice";
import { RangePicker } from "@/components/common/RangePicker";
import { SpanFields } from "@/components/common/SpanFields";
import { AppCard } from "@/components/ui/AppCard";
import { ErrorText } from "@/components/ui/ErrorText";
import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Viewport } from "@/hooks/chart/useViewport";
import { useClock } from "@/hooks/common/useClock";
import type { RangeOption, TimeSpan } from "@/types/history/record.types";
import { alignSpan, getCurrentTime } from "@/utils/time/timeSpan";

interface RangeControlProps {
  viewport: Viewport;
}

export const RangeControl = memo(function RangeControl({
  viewport: { span, range, isZoomed, newestRecordAt, selectRange },
}: RangeControlProps) {
  const { t, formatter } = useLocalization();
  const [fields, setFields] = useState({ span, isValid: true });
  const isOutdated = useClock(
    (nowMs) => nowMs / 1000 - newestRecordAt > DAY_SECONDS,
  );
  const option: RangeOption = typeof range === "string" ? range : "dates";

  // The chart keeps the last valid span, since the fields are edited one at a time.
  function pickSpan(picked: TimeSpan): void {
    const latestTime = Math.max(getCurrentTime(), newestRecordAt);
    const isValid = picked.from < Math.min(picked.to, latestTime);
    setFields({ span: picked, isValid });
    if (isValid) selectRange(picked);
  }

  return (
    <>
      <RangePicker
        value={isZoomed ? null : option}
        onChange={(selected) =>
          selected === "dates"
            ? pickSpan(alignSpan(span, MINUTE_SECONDS))
            : selectRange(selected)
        }
      />
      {option === "dates" && (
        <AppCard>
          <SpanFields span={fields.span} onChange={pickSpan} />
          {!fields.isValid && <ErrorText message={t("chart.invalidSpan")} />}
        </AppCard>
      )}
      {isOutdated && (
        <Notice
          tone="neutral"
          message={t("chart.outdated", {
            time: formatter.formatDateTime(newestRecordAt),
          })}
        />
      )}
    </>
  );
});
