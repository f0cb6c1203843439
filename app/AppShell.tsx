import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { ToastHost } from "@/components/common/ToastHost";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/constants/palette";
import { LocalizationProvider } from "@/contexts/LocalizationContext";
import { PaletteContext } from "@/contexts/PaletteContext";
import type { DisplayPreferences } from "@/types/common/preferences.types";
import { caughtErrors, ignoreError } from "@/utils/async/appError";
import { CrashScreen } from "./failure/FailureScreens";

interface AppShellProps {
  preferences: DisplayPreferences;
  children: ReactNode;
}

/** Provides the theme, the language, the error boundary and toasts. It works without the database. */
export function AppShell({ preferences, children }: AppShellProps) {
  const systemTheme = useColorScheme();
  const isDark =
    (preferences.theme === "system" ? systemTheme : preferences.theme) ===
    "dark";
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => {
    setBackgroundColorAsync(palette.page).catch(ignoreError);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <LocalizationProvider preferences={preferences}>
        <StatusBar style={isDark ? "light" : "dark"} />
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={caughtErrors.setValue}
        >
          {children}
          <ToastHost />
        </ErrorBoundary>
      </LocalizationProvider>
    </PaletteContext>
  );
}
