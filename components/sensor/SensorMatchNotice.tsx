import { Notice } from "@/components/common/Notice";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";

interface SensorMatchNoticeProps {
  matchCount: number;
  onReview(): void;
}

/** Renders nothing without a match. */
export function SensorMatchNotice({
  matchCount,
  onReview,
}: SensorMatchNoticeProps) {
  const { t } = useLocalization();
  if (matchCount === 0) return null;
  return (
    <Notice
      tone="info"
      message={t("sensorMatch.notice", { count: matchCount })}
    >
      <AppButton label={t("sensorMatch.review")} onPress={onReview} />
    </Notice>
  );
}
