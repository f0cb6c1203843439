import { AppText } from "@/components/ui/AppText";
import { LinkRow } from "@/components/ui/LinkRow";
import { Column } from "@/components/ui/Stack";
import { ALL_TIME } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import { chartApi } from "@/store/api/chart.api";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { Place } from "@/types/place/place.types";
import { describeExcursionLength } from "@/utils/format/roundText";

const MAX_OFFERED_EXCURSION_COUNT = 2;

interface NoteOffersProps {
  place: Place;
  label: string;
  onAddNote(request: NoteRequest): void;
}

/** Offers a place's longest excursions without a note. The next ones move up as these are noted. */
export function NoteOffers({ place, label, onAddNote }: NoteOffersProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { data } = chartApi.useReadExcursionListQuery({
    placeId: place.id,
    span: ALL_TIME,
    order: "longest",
    isUnnotedOnly: true,
    maxCount: MAX_OFFERED_EXCURSION_COUNT,
  });
  return (
    <Column gap={4}>
      <AppText variant="strongLabel">
        {label} ·{" "}
        {t("excursions.unnoted", { count: place.unnotedExcursionCount ?? 0 })}
      </AppText>
      {data?.excursions.map((excursion) => (
        <LinkRow
          key={`${excursion.kind} ${excursion.firstAt}`}
          icon="note-edit-outline"
          tone="alarm"
          label={t("check.addNote")}
          value={`${describeExcursionLength(excursion, localization)} · ${formatter.formatDateTime(excursion.firstAt)}`}
          onPress={() =>
            onAddNote({ placeId: place.id, excursions: [excursion] })
          }
        />
      ))}
    </Column>
  );
}
