import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { ignoreError } from "@/utils/async/appError";

const ERROR_TOAST_DURATION_MS = 6000;

export function showSuccessToast(message: string): void {
  Toast.show({ type: "success", text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function showErrorToast(message: string): void {
  Toast.show({
    type: "error",
    text1: message,
    visibilityTime: ERROR_TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreError);
}
