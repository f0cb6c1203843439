import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { MeasurementIconName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Column, Row } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";

interface SensorHeadingProps {
  name: string;
  caption: ReactNode;
  tone: Tone;
  icon?: MeasurementIconName;
  /** Rendered at the end of the row, or below it when there is no room. */
  children?: ReactNode;
}

export function SensorHeading({
  name,
  caption,
  tone,
  icon = "thermometer",
  children,
}: SensorHeadingProps) {
  return (
    <Row isWrapping>
      <Row gap={12} style={styles.identity}>
        <IconBadge icon={icon} tone={tone} />
        <Column gap={1} isFlexible>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" isMuted>
            {caption}
          </AppText>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ identity: { flexGrow: 1, flexBasis: 150 } });
