import { ActivityIndicator } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Dot } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import type { ScanState } from "@/types/bluetooth/link.types";

interface ScanStatusLineProps {
  status: ScanState["status"];
  sensorCount: number;
  onRefresh(): void;
}

export function ScanStatusLine({
  status,
  sensorCount,
  onRefresh,
}: ScanStatusLineProps) {
  const { t } = useLocalization();
  const { brand, tones } = usePalette();
  const isFinished = status === "finished";
  const text = isFinished
    ? t("list.found", { count: sensorCount })
    : t(`list.${status}`);
  useAnnouncement(text);
  return (
    <Row>
      <Row isFlexible>
        {status === "scanning" ? (
          <ActivityIndicator color={brand} aria-hidden />
        ) : (
          <Dot
            color={
              isFinished && sensorCount > 0
                ? tones.good.mark
                : tones.warning.mark
            }
          />
        )}
        <AppText role="status" variant="label" isMuted>
          {text}
        </AppText>
      </Row>
      <IconButton
        icon="refresh-outline"
        label={t("list.refresh")}
        onPress={onRefresh}
      />
    </Row>
  );
}
