import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import type { MeasurementIconName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Pill } from "@/components/ui/Pill";
import { Column, Row } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";

/** At a larger scale, a factory name such as LYWSD03MMC breaks beside the icon at 320 points. */
const MAX_NAME_FONT_SCALE = 1.65;

interface SensorHeadingProps {
  name: string;
  caption: ReactNode;
  tone: Tone;
  icon?: MeasurementIconName;
  /** Shown in a pill beside the name, or below it when there is no room. */
  statusLabel?: string | null;
}

export function SensorHeading({
  name,
  caption,
  tone,
  icon = "thermometer",
  statusLabel,
}: SensorHeadingProps) {
  return (
    <Row gap={12}>
      <IconBadge icon={icon} tone={tone} />
      <Column gap={1} isFlexible>
        <Row gap={4} isSpread isWrapping>
          <AppText variant="strong" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {name}
          </AppText>
          {statusLabel ? <Pill tone={tone} label={statusLabel} /> : null}
        </Row>
        {caption ? (
          <AppText variant="caption" isMuted>
            {caption}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}
