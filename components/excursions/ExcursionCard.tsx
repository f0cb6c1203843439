import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useFacade } from "@/contexts/FacadeContext";
import { useAction } from "@/hooks/common/useAction";
import { useSelection } from "@/hooks/common/useSelection";
import { historyApi } from "@/store/api/history.api";
import type {
  Excursion,
  ExcursionTotals,
} from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import { ExcursionRow } from "./ExcursionRow";
import { NoteDialog, type NoteRequest } from "./NoteDialog";

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

function getExcursionKey({ kind, firstAt, runCount }: Excursion): string {
  return `${kind}/${firstAt}/${runCount}`;
}

interface ExcursionCardProps {
  placeId: PlaceId;
  view: HistoryView;
  totals: ExcursionTotals;
  onZoom(span: TimeSpan): void;
}

export const ExcursionCard = memo(function ExcursionCard({
  placeId,
  view,
  totals: { excursionCount, unnotedCount },
  onZoom,
}: ExcursionCardProps) {
  const { t } = useTranslation();
  const { history, logbook } = useFacade();
  const { span } = view;
  const [maxCount, setMaxCount] = useState(INITIAL_ROW_COUNT);
  const [noteRequest, setNoteRequest] = useState<NoteRequest | null>(null);
  const { data: excursions = [], error } = historyApi.useReadExcursionsQuery({
    placeId,
    span,
    maxCount,
  });
  const selection = useSelection(excursions.map(getExcursionKey));
  const selected = excursions.filter((excursion) =>
    selection.isSelected(getExcursionKey(excursion)),
  );

  const noteAllAction = useAction(async () => {
    const unnoted = await history.summarizeUnnoted(placeId, span);
    if (unnoted)
      setNoteRequest({
        count: unnoted.count,
        saveNote: (content) =>
          logbook.noteAllExcursions(placeId, unnoted, content),
      });
  });

  function openNoteDialog(subjects: Excursion[]): void {
    setNoteRequest({
      count: subjects.length,
      saveNote: (content) => logbook.addNote(placeId, subjects, content),
    });
  }

  function closeNoteDialog(): void {
    setNoteRequest(null);
    selection.setAllSelected(false);
  }

  return (
    <AppCard title={t("excursions.title", { total: excursionCount })}>
      <ErrorNotice error={error ?? noteAllAction.error} />
      {excursionCount === 0 && (
        <AppText variant="detail" isMuted>
          {t(
            view.limitPeriods.length > 0
              ? "excursions.none"
              : "excursions.noLimits",
          )}
        </AppText>
      )}
      {excursions.map((excursion) => {
        const key = getExcursionKey(excursion);
        return (
          <ExcursionRow
            key={key}
            excursion={excursion}
            isSelected={selection.isSelected(key)}
            onToggle={() => selection.toggleId(key)}
            onZoom={() =>
              onZoom({ from: excursion.firstAt, to: excursion.endAt })
            }
            onAddNote={() => openNoteDialog([excursion])}
          />
        );
      })}
      {excursionCount > maxCount && (
        <AppButton
          variant="text"
          label={t("common.showMore")}
          onPress={() => setMaxCount(maxCount + PAGE_ROW_COUNT)}
        />
      )}
      {selected.length > 0 && (
        <AppButton
          icon="create-outline"
          label={t("notes.addToSelected", { total: selected.length })}
          onPress={() => openNoteDialog(selected)}
        />
      )}
      {selected.length === 0 && unnotedCount > 1 && (
        <AppButton
          variant="tinted"
          icon="create-outline"
          label={t("notes.addToUnnoted", { total: unnotedCount })}
          onPress={noteAllAction.runAction}
          isBusy={noteAllAction.isPending}
        />
      )}
      {noteRequest && (
        <NoteDialog request={noteRequest} onClose={closeNoteDialog} />
      )}
    </AppCard>
  );
});
