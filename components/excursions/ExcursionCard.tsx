import { memo } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { SpanFindings } from "@/types/history/chart.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { PlaceId } from "@/types/place/place.types";
import { ExcursionRow } from "./ExcursionRow";
import { NoteAllButton } from "./NoteAllButton";

interface ExcursionCardProps {
  placeId: PlaceId;
  findings: SpanFindings;
  onZoom(span: TimeSpan): void;
  onAddNote(request: NoteRequest): void;
}

/** The longest excursions of a span. Renders nothing when there are none. */
export const ExcursionCard = memo(function ExcursionCard({
  placeId,
  findings: { verdict, longestExcursions },
  onZoom,
  onAddNote,
}: ExcursionCardProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { span, excursionTotals } = verdict;
  if (!excursionTotals?.excursionCount) return null;
  const { excursionCount, unnotedCount } = excursionTotals;

  return (
    <AppCard title={t("excursions.title", { total: excursionCount })}>
      {excursionCount > longestExcursions.length && (
        <AppText variant="caption" isMuted>
          {t("excursions.preview")}
        </AppText>
      )}
      {longestExcursions.map((excursion, rank) => (
        <ExcursionRow
          key={rank}
          placeId={placeId}
          excursion={excursion}
          onZoom={onZoom}
          onAddNote={onAddNote}
        />
      ))}
      {excursionCount > 1 && (
        <AppButton
          variant="outlined"
          label={t("excursions.showAll")}
          onPress={() => navigation.navigate("Excursions", { placeId, span })}
        />
      )}
      {unnotedCount > 1 && (
        <NoteAllButton
          placeId={placeId}
          span={span}
          unnotedCount={unnotedCount}
          onAddNote={onAddNote}
        />
      )}
    </AppCard>
  );
});
