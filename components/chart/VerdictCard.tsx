import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppCard } from "@/components/ui/AppCard";
import { Heading } from "@/components/ui/Heading";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LoadedFindings } from "@/hooks/chart/useFindings";
import type { VerdictStatus } from "@/types/place/check.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { PlaceId } from "@/types/place/place.types";
import { VerdictDetails } from "./VerdictDetails";

const STATUS_TONES: Record<VerdictStatus, Tone> = {
  inRange: "good",
  outOfRange: "alarm",
  incomplete: "warning",
  none: "neutral",
};

interface VerdictCardProps {
  placeId: PlaceId;
  loaded: LoadedFindings | null;
  /** False while `loaded` is of another span, or of records or limits that have changed. */
  isCurrent: boolean;
  onAddNote(request: NoteRequest): void;
}

export const VerdictCard = memo(function VerdictCard({
  placeId,
  loaded,
  isCurrent,
  onAddNote,
}: VerdictCardProps) {
  const { t } = useLocalization();
  const status = isCurrent ? loaded?.findings.verdict.status : undefined;
  const tone = status ? STATUS_TONES[status] : "neutral";
  return (
    <AppCard tone={tone}>
      <Row isSpread isWrapping>
        <Heading level={2}>{t("report.verdict")}</Heading>
        <Pill
          tone={tone}
          label={t(status ? `verdict.${status}` : "chart.verdictPending")}
        />
      </Row>
      {loaded && (
        // Outdated details keep their room, so that the cards below do not jump.
        <View
          aria-hidden={!isCurrent}
          style={[styles.details, !isCurrent && styles.hidden]}
        >
          <VerdictDetails
            placeId={placeId}
            verdict={loaded.findings.verdict}
            view={loaded.view}
            onAddNote={onAddNote}
          />
        </View>
      )}
    </AppCard>
  );
});

const styles = StyleSheet.create({
  details: { gap: 8 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
