import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { ignoreError } from "@/utils/async/appError";

const BASE_DURATION_MS = 2000;
/** About 200 words a minute. */
const DURATION_PER_CHARACTER_MS = 60;

function showToast(type: "success" | "error", message: string): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime:
      BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * message.length,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(title: string, details?: string): void {
  showToast("success", details ? `${title}\n${details}` : title);
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function showErrorToast(message: string): void {
  showToast("error", message);
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreError);
}
