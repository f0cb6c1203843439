import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ComponentType } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ICON_FONTS } from "@/components/ui/Icon";
import { DEFAULT_PREFERENCES } from "@/constants/preferences";
import { DateInputContext } from "@/contexts/DateInputContext";
import { PlatformContext } from "@/contexts/PlatformContext";
import { useStartup } from "@/hooks/common/useStartup";
import type { DateInputProps } from "@/types/platform/dateInput.types";
import type { Services } from "@/types/platform/services.types";
import { AppShell } from "./AppShell";
import { StartupFailureScreen } from "./failure/FailureScreens";
import { LaunchProgressScreen } from "./recovery/LaunchProgressScreen";
import { RunningApp } from "./RunningApp";

interface AppProps {
  services: Services;
  DateInput: ComponentType<DateInputProps>;
  /** For a platform that has no native header. */
  headerOptions?: NativeStackNavigationOptions;
}

export function App({ services, DateInput, headerOptions }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...ICON_FONTS,
  });
  const { platform, launch } = useStartup(services);
  const isReady =
    launch.status !== "opening" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          {launch.status === "ready" ? (
            <DateInputContext value={DateInput}>
              <RunningApp
                facade={launch.facade}
                salvageReport={launch.salvageReport}
                headerOptions={headerOptions}
              />
            </DateInputContext>
          ) : (
            <AppShell preferences={DEFAULT_PREFERENCES}>
              {launch.status === "failed" ? (
                <StartupFailureScreen error={launch.error} />
              ) : (
                <LaunchProgressScreen
                  phase={launch.phase}
                  fraction={launch.fraction}
                />
              )}
            </AppShell>
          )}
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
