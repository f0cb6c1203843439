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
import type { ExcursionRange } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import { hasLimitsInView } from "@/utils/sensor/limits";
import { ExcursionRow } from "./ExcursionRow";
import { NoteDialog } from "./NoteDialog";

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

function getExcursionKey({ kind, firstAt }: ExcursionRange): string {
  return `${kind}/${firstAt}`;
}

interface ExcursionCardProps {
  sensorId: number;
  view: HistoryView;
  onZoom(span: TimeSpan): void;
}

export const ExcursionCard = memo(function ExcursionCard({
  sensorId,
  view,
  onZoom,
}: ExcursionCardProps) {
  const { t } = useTranslation();
  const { history } = useFacade();
  const { span, excursionCount, unnotedExcursionCount } = view;
  const [maxCount, setMaxCount] = useState(INITIAL_ROW_COUNT);
  const [noteTargets, setNoteTargets] = useState<ExcursionRange[] | null>(null);
  const { data: excursions = [], error } = historyApi.useReadExcursionsQuery({
    sensorId,
    span,
    maxCount,
  });
  const selection = useSelection(excursions.map(getExcursionKey));
  const selected = excursions.filter((excursion) =>
    selection.isSelected(getExcursionKey(excursion)),
  );

  const noteAllAction = useAction(async () => {
    const allInView = await history.readExcursions(sensorId, span);
    setNoteTargets(allInView.filter(({ notes }) => notes.length === 0));
  });

  function closeNoteDialog(): void {
    setNoteTargets(null);
    selection.setAllSelected(false);
  }

  return (
    <AppCard title={t("excursions.title", { total: excursionCount })}>
      <ErrorNotice error={error ?? noteAllAction.error} />
      {excursionCount === 0 && (
        <AppText variant="detail" isMuted>
          {t(hasLimitsInView(view) ? "excursions.none" : "excursions.noLimits")}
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
            onAddNote={() => setNoteTargets([excursion])}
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
          onPress={() => setNoteTargets(selected)}
        />
      )}
      {selected.length === 0 && unnotedExcursionCount > 1 && (
        <AppButton
          variant="tinted"
          icon="create-outline"
          label={t("notes.addToUnnoted", { total: unnotedExcursionCount })}
          onPress={noteAllAction.runAction}
          isBusy={noteAllAction.isPending}
        />
      )}
      {noteTargets && (
        <NoteDialog
          sensorId={sensorId}
          excursions={noteTargets}
          onClose={closeNoteDialog}
        />
      )}
    </AppCard>
  );
});
