import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { ignoreError } from "@/utils/async/appError";

const LONG_TOAST_DURATION_MS = 6000;

/** A toast with `details` stays longer. */
export function showSuccessToast(title: string, details?: string): void {
  const message = details ? `${title}\n${details}` : title;
  Toast.show({
    type: "success",
    text1: message,
    ...(details && { visibilityTime: LONG_TOAST_DURATION_MS }),
  });
  AccessibilityInfo.announceForAccessibility(message);
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function showErrorToast(message: string): void {
  Toast.show({
    type: "error",
    text1: message,
    visibilityTime: LONG_TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreError);
}
