import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/Pill";
import { Column, Row } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";

interface ReadingSummaryProps {
  /** The reading. */
  children: ReactNode;
  status?: { label: string; tone: Tone };
  caption: ReactNode;
}

export function ReadingSummary({
  children,
  status,
  caption,
}: ReadingSummaryProps) {
  return (
    <Column gap={4} accessible>
      <Row gap={4} isSpread isWrapping>
        {children}
        {status && <Pill {...status} />}
      </Row>
      <AppText variant="caption" isMuted>
        {caption}
      </AppText>
    </Column>
  );
}
