import { Notice } from "@/components/common/Notice";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { logbookApi } from "@/store/api/logbook.api";
import type { PlaceChange } from "@/types/place/change.types";
import type { PlaceId } from "@/types/place/place.types";

interface ReviewNoticeProps {
  placeId: PlaceId;
  onReview(review: PlaceChange): void;
}

/** Shows while entries that a recovery may have lost keep the place's earlier time from being in range. */
export function ReviewNotice({ placeId, onReview }: ReviewNoticeProps) {
  const { t } = useLocalization();
  const { review } = logbookApi.useDraftReviewQuery(
    { placeId },
    { selectFromResult: ({ data }) => ({ review: data ?? null }) },
  );
  if (!review) return null;
  return (
    <Notice tone="warning" message={t("review.notice")}>
      <AppButton
        variant="outlined"
        label={t("review.action")}
        onPress={() => onReview(review)}
      />
    </Notice>
  );
}
