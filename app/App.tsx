import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ComponentType, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ICON_FONTS } from "@/components/ui/Icon";
import { DEFAULT_PREFERENCES } from "@/constants/preferences";
import { DateInputContext } from "@/contexts/DateInputContext";
import { FacadeContext } from "@/contexts/FacadeContext";
import { useStartup } from "@/hooks/common/useStartup";
import { useAppSelector } from "@/store/appStore";
import { selectPreferences } from "@/store/selectors";
import type { DateInputProps } from "@/types/platform/dateInput.types";
import type { Services } from "@/types/platform/services.types";
import { AppShell } from "./AppShell";
import { StartupFailureScreen } from "./failure/FailureScreens";
import { RootNavigator } from "./RootNavigator";

void SplashScreen.preventAutoHideAsync();

function StoredPreferencesShell({ children }: PropsWithChildren) {
  return (
    <AppShell preferences={useAppSelector(selectPreferences)}>
      {children}
    </AppShell>
  );
}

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
  const { result, retryStartup } = useStartup(services);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {"error" in result ? (
          <AppShell preferences={DEFAULT_PREFERENCES}>
            <StartupFailureScreen error={result.error} onRetry={retryStartup} />
          </AppShell>
        ) : (
          <FacadeContext value={result.facade}>
            <DateInputContext value={DateInput}>
              <Provider store={result.store}>
                <StoredPreferencesShell>
                  <RootNavigator headerOptions={headerOptions} />
                </StoredPreferencesShell>
              </Provider>
            </DateInputContext>
          </FacadeContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
