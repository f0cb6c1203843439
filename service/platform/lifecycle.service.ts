import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import type { LifecycleService } from "@/types/platform/services.types";
import { ignoreError } from "@/utils/async/appError";

let wakeLockCount = 0;

export const lifecycleService: LifecycleService = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" behind its own dialogs, during which Bluetooth keeps working.
      if (state === "active" || state === "background")
        listener(state === "active");
    });
    return () => subscription.remove();
  },
  acquireWakeLock(tag) {
    // Unique, so that a late release cannot end the next lock with the same tag.
    const uniqueTag = `${tag}-${wakeLockCount++}`;
    const activation = activateKeepAwakeAsync(uniqueTag).catch(ignoreError);
    return () =>
      void activation
        .then(() => deactivateKeepAwake(uniqueTag))
        .catch(ignoreError);
  },
};
