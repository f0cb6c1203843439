import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppButton } from "@/components/ui/AppButton";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAction } from "@/hooks/common/useAction";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { PlaceId } from "@/types/place/place.types";

interface NoteAllButtonProps {
  placeId: PlaceId;
  span: TimeSpan;
  unnotedCount: number;
  onAddNote(request: NoteRequest): void;
}

export function NoteAllButton({
  placeId,
  span,
  unnotedCount,
  onAddNote,
}: NoteAllButtonProps) {
  const { t } = useLocalization();
  const { history } = useFacade();
  const { runAction, isPending, error } = useAction(async () => {
    const unnoted = await history.summarizeUnnoted(placeId, span);
    if (unnoted) onAddNote({ placeId, unnoted });
  });
  return (
    <>
      <ErrorNotice error={error} />
      <AppButton
        variant="tinted"
        icon="create-outline"
        label={t("notes.addToUnnoted", { total: unnotedCount })}
        onPress={runAction}
        isBusy={isPending}
      />
    </>
  );
}
