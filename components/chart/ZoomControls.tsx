import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stack";
import type { Viewport } from "@/hooks/chart/useViewport";

interface ZoomControlsProps {
  viewport: Viewport;
  /** The position across the plot that zooming in keeps in place, from 0 to 1. */
  anchorFraction: number;
}

export function ZoomControls({ viewport, anchorFraction }: ZoomControlsProps) {
  const { t } = useTranslation();
  const { canPanEarlier, canPanLater } = viewport;
  return (
    <Row isSpread gap={0}>
      <IconButton
        icon="chevron-back-outline"
        label={t("chart.earlier")}
        onPress={viewport.panEarlier}
        isDisabled={!canPanEarlier}
      />
      <IconButton
        icon="remove-circle-outline"
        label={t("chart.zoomOut")}
        onPress={viewport.zoomOut}
        isDisabled={!canPanEarlier && !canPanLater}
      />
      <IconButton
        icon="scan-outline"
        label={t("chart.reset")}
        onPress={viewport.resetZoom}
        isDisabled={!viewport.isZoomed}
      />
      <IconButton
        icon="add-circle-outline"
        label={t("chart.zoomIn")}
        onPress={() => viewport.zoomIn(anchorFraction)}
        isDisabled={!viewport.canZoomIn}
      />
      <IconButton
        icon="chevron-forward-outline"
        label={t("chart.later")}
        onPress={viewport.panLater}
        isDisabled={!canPanLater}
      />
    </Row>
  );
}
