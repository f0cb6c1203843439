import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { PlaceChange } from "@/types/place/change.types";
import type { Signature } from "@/types/place/logbook.types";
import { ConfirmChangeDialog } from "./ConfirmChangeDialog";

interface ReviewDialogProps {
  review: PlaceChange;
  onClose(): void;
}

export function ReviewDialog({ review, onClose }: ReviewDialogProps) {
  const { t } = useLocalization();
  const { logbook } = useFacade();

  async function applyReview(signature: Signature): Promise<void> {
    await logbook.applyChange(review, signature);
    showSuccessToast(t("logbook.saved"));
  }

  return (
    <ConfirmChangeDialog
      title={t("review.title")}
      message={t("review.message")}
      confirmLabel={t("review.confirm")}
      change={review}
      onConfirm={applyReview}
      onClose={onClose}
    />
  );
}
