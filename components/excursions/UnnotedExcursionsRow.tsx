import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/ui/LinkRow";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { HistoryInfo } from "@/types/history/record.types";

interface UnnotedExcursionsRowProps {
  history: HistoryInfo;
}

/** Opens the chart. Renders nothing when every excursion has a note. */
export function UnnotedExcursionsRow({
  history: { sensorId, unnotedExcursionCount },
}: UnnotedExcursionsRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (unnotedExcursionCount === 0) return null;
  return (
    <LinkRow
      icon="thermometer-alert"
      tone="alarm"
      label={t("excursions.unnoted", { count: unnotedExcursionCount })}
      onPress={() => navigation.navigate("Chart", { sensorId })}
    />
  );
}
