import { Notice } from "@/components/common/Notice";
import { HistoryActions } from "@/components/history/HistoryActions";
import { AppCard } from "@/components/ui/AppCard";
import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useCalibrationWarning } from "@/hooks/place/useCalibrationWarning";
import { useHasFutureChange } from "@/hooks/place/useHasFutureChange";
import type { Place } from "@/types/place/place.types";
import { describeLimits } from "@/utils/format/limitText";
import { classifyPlaceUse } from "@/utils/place/placeUse";
import { PlaceReading } from "./PlaceReading";

interface PlaceStatusCardProps {
  place: Place;
  onRename(): void;
}

export function PlaceStatusCard({ place, onRename }: PlaceStatusCardProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { calibration, conflictingSensorLimits, notInUseSince } = place;
  const calibrationWarning = useCalibrationWarning(calibration);
  const { status, tone } = classifyPlaceUse(place);
  const hasFutureChange = useHasFutureChange(place);

  return (
    <AppCard>
      <Row>
        <Row isFlexible isWrapping>
          <Heading level={2} variant="title">
            {place.name}
          </Heading>
          <Pill tone={tone} label={t(`place.status.${status}`)} />
        </Row>
        <IconButton
          icon="create-outline"
          label={t("place.rename")}
          onPress={onRename}
        />
      </Row>
      <PlaceReading place={place} />
      {hasFutureChange && (
        <Notice tone="warning" message={t("verdict.reason.futureChange")} />
      )}
      {status !== "inUse" && (
        <Notice
          tone={tone}
          message={t(`place.statusHint.${status}`, {
            time: notInUseSince && formatter.formatDateTime(notInUseSince),
          })}
        />
      )}
      {conflictingSensorLimits && (
        <Notice
          tone="info"
          message={t("limitConflict.lastHeld", {
            limits: describeLimits(conflictingSensorLimits, localization),
          })}
        />
      )}
      {calibrationWarning && (
        <Notice tone="warning" message={calibrationWarning} />
      )}
      {place.recordCount > 0 && <HistoryActions place={place} />}
    </AppCard>
  );
}
