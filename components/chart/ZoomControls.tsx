import { memo } from "react";
import useLatestCallback from "use-latest-callback";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Viewport } from "@/hooks/chart/useViewport";

const ZoomButton = memo(IconButton);

interface ZoomControlsProps {
  viewport: Viewport;
  /** The position across the plot that zooming in keeps in place, from 0 to 1. */
  anchorFraction: number;
}

export const ZoomControls = memo(function ZoomControls({
  viewport,
  anchorFraction,
}: ZoomControlsProps) {
  const { t } = useLocalization();
  const { canPanEarlier, canPanLater } = viewport;
  const panEarlier = useLatestCallback(viewport.panEarlier);
  const zoomOut = useLatestCallback(viewport.zoomOut);
  const resetZoom = useLatestCallback(viewport.resetZoom);
  const zoomIn = useLatestCallback(() => viewport.zoomIn(anchorFraction));
  const panLater = useLatestCallback(viewport.panLater);
  return (
    <Row isSpread gap={0}>
      <ZoomButton
        icon="chevron-back-outline"
        label={t("chart.earlier")}
        onPress={panEarlier}
        isDisabled={!canPanEarlier}
      />
      <ZoomButton
        icon="remove-circle-outline"
        label={t("chart.zoomOut")}
        onPress={zoomOut}
        isDisabled={!canPanEarlier && !canPanLater}
      />
      <ZoomButton
        icon="scan-outline"
        label={t("chart.reset")}
        onPress={resetZoom}
        isDisabled={!viewport.isZoomed}
      />
      <ZoomButton
        icon="add-circle-outline"
        label={t("chart.zoomIn")}
        onPress={zoomIn}
        isDisabled={!viewport.canZoomIn}
      />
      <ZoomButton
        icon="chevron-forward-outline"
        label={t("chart.later")}
        onPress={panLater}
        isDisabled={!canPanLater}
      />
    </Row>
  );
});
