import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Dot } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { usePalette } from "@/contexts/ThemeContext";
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
  const { t } = useTranslation();
  const { primary, tones } = usePalette();
  const isFinished = status === "finished";
  return (
    <Row>
      <Row isFlexible>
        {status === "scanning" ? (
          <ActivityIndicator color={primary} aria-hidden />
        ) : (
          <Dot color={isFinished ? tones.good.mark : tones.warning.mark} />
        )}
        <AppText role="status" aria-live="polite" variant="label" isMuted>
          {isFinished
            ? t("list.found", { count: sensorCount })
            : t(`list.${status}`)}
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
