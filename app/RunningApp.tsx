import { useEffect, useState, type PropsWithChildren } from "react";
import { Provider, shallowEqual } from "react-redux";
import { FacadeContext } from "@/contexts/FacadeContext";
import { usePlatform } from "@/contexts/PlatformContext";
import type { Facade } from "@/service/facade";
import { createAppStore, useAppSelector } from "@/store/appStore";
import { AppShell } from "./AppShell";
import { RootNavigator, type RootNavigatorProps } from "./RootNavigator";

function StoredPreferencesShell({ children }: PropsWithChildren) {
  const { setTheme } = usePlatform();
  const preferences = useAppSelector(
    ({ preferences: { displayUnit, theme, language } }) => ({
      displayUnit,
      theme,
      language,
    }),
    shallowEqual,
  );
  useEffect(() => setTheme(preferences.theme), [setTheme, preferences.theme]);
  return <AppShell preferences={preferences}>{children}</AppShell>;
}

interface RunningAppProps extends RootNavigatorProps {
  facade: Facade;
}

export function RunningApp({ facade, ...navigatorProps }: RunningAppProps) {
  const [store] = useState(() => createAppStore(facade));
  return (
    <FacadeContext value={facade}>
      <Provider store={store}>
        <StoredPreferencesShell>
          <RootNavigator {...navigatorProps} />
        </StoredPreferencesShell>
      </Provider>
    </FacadeContext>
  );
}
