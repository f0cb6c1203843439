import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` whenever it changes. Live regions alone do not work with VoiceOver. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
