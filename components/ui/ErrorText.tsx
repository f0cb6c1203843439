import {
  MAX_FONT_SCALE,
  MAX_FOOTER_ERROR_FONT_SCALE,
} from "@/constants/typography";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import { AppText } from "./AppText";

interface ErrorTextProps {
  message: string;
  isInFooter?: boolean;
}

export function ErrorText({ message, isInFooter }: ErrorTextProps) {
  useAnnouncement(message);
  return (
    <AppText
      role="alert"
      variant="label"
      tone="alarm"
      maxFontSizeMultiplier={
        isInFooter ? MAX_FOOTER_ERROR_FONT_SCALE : MAX_FONT_SCALE
      }
    >
      {message}
    </AppText>
  );
}
