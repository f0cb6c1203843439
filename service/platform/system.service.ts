import { Appearance, Platform } from "react-native";
import type { SystemService } from "@/types/platform/system.types";

export const systemService: SystemService = {
  description: `${Platform.OS} ${Platform.Version}`,
  setTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  addCrashListener(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      previousHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
