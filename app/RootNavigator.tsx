import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "react-redux";
import { ExportHeaderButton } from "@/components/chart/ExportHeaderButton";
import { useFacade } from "@/contexts/FacadeContext";
import { HeaderTitleContext } from "@/contexts/HeaderTitleContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useDamageAlert } from "@/hooks/common/useDamageAlert";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useModulePreload } from "@/hooks/common/useModulePreload";
import { useDoubtToast } from "@/hooks/history/useDoubtToast";
import type { RootState } from "@/store/appStore";
import { selectPlace } from "@/store/placeSelectors";
import { selectDisplayName, selectNearbySensor } from "@/store/selectors";
import type { RootStackParams } from "@/types/common/navigation.types";
import type { SalvageReport } from "@/types/common/recovery.types";
import { guardRouter } from "./navigationGuard";
import { buildHeaderOptions, buildNavigationTheme } from "./navigationTheme";
import { PauseWhileCovered } from "./PauseWhileCovered";
import { RoundHeaderActions } from "./round/RoundHeaderActions";
import { FREQUENT_SCREEN_LOADERS, SCREEN_LOADERS } from "./screenLoaders";
import { HeaderActions } from "./sensor-list/HeaderActions";
import { SensorListScreen } from "./sensor-list/SensorListScreen";

const Stack = createNativeStackNavigator<RootStackParams>();

const CHART_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
  headerRight: () => <ExportHeaderButton />,
};

export interface RootNavigatorProps {
  /** Shown on top of the list at the start. */
  salvageReport: SalvageReport | null;
  headerOptions?: NativeStackNavigationOptions;
}

export function RootNavigator({
  salvageReport,
  headerOptions,
}: RootNavigatorProps) {
  const { t } = useLocalization();
  const palette = usePalette();
  const store = useStore<RootState>();
  const { backgroundErrors } = useFacade().system;
  const showError = useEffectEvent(useErrorToast());
  useEffect(
    () => backgroundErrors.addListener((error) => showError(error)),
    [backgroundErrors],
  );
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  useModulePreload(FREQUENT_SCREEN_LOADERS);
  useDoubtToast(() => navigationRef.getCurrentRoute());
  useDamageAlert(() => navigationRef.navigate("Damage"));

  function findSensorName(deviceId: string): string | undefined {
    const nearby = selectNearbySensor(store.getState(), deviceId);
    return nearby && selectDisplayName(store.getState(), nearby);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={buildNavigationTheme(palette)}
      onReady={() => {
        if (salvageReport)
          navigationRef.navigate("SalvageReport", salvageReport);
      }}
    >
      <Stack.Navigator
        UNSTABLE_router={guardRouter}
        screenOptions={{ ...buildHeaderOptions(palette), ...headerOptions }}
        screenLayout={({ children, options }) => (
          <PauseWhileCovered>
            <HeaderTitleContext value={options.title}>
              {children}
            </HeaderTitleContext>
          </PauseWhileCovered>
        )}
      >
        <Stack.Screen
          name="SensorList"
          component={SensorListScreen}
          options={{
            title: t("appName"),
            headerRight: () => <HeaderActions />,
          }}
        />
        <Stack.Screen
          name="DeviceDetails"
          getComponent={SCREEN_LOADERS.DeviceDetails}
          options={({ route }) => ({
            title: findSensorName(route.params.deviceId) ?? t("details.title"),
          })}
        />
        <Stack.Screen
          name="AlarmSettings"
          getComponent={SCREEN_LOADERS.AlarmSettings}
          options={{ title: t("limits.title") }}
        />
        <Stack.Screen
          name="AdvertisingSettings"
          getComponent={SCREEN_LOADERS.AdvertisingSettings}
          options={{ title: t("radio.title") }}
        />
        <Stack.Screen
          name="Chart"
          getComponent={SCREEN_LOADERS.Chart}
          options={({ route }) => ({
            ...CHART_OPTIONS,
            title:
              selectPlace(store.getState(), route.params.placeId)?.name ??
              t("chart.title"),
          })}
        />
        <Stack.Screen
          name="Compare"
          getComponent={SCREEN_LOADERS.Compare}
          options={{ ...CHART_OPTIONS, title: t("compare.title") }}
        />
        <Stack.Screen
          name="Excursions"
          getComponent={SCREEN_LOADERS.Excursions}
          options={{ title: t("excursions.screenTitle") }}
        />
        <Stack.Screen
          name="Export"
          getComponent={SCREEN_LOADERS.Export}
          options={{ title: t("export.title") }}
        />
        <Stack.Screen
          name="SavedData"
          getComponent={SCREEN_LOADERS.SavedData}
          options={{ title: t("saved.title") }}
        />
        <Stack.Screen
          name="Import"
          getComponent={SCREEN_LOADERS.Import}
          options={{ title: t("fileImport.title") }}
        />
        <Stack.Screen
          name="Place"
          getComponent={SCREEN_LOADERS.Place}
          options={{ title: t("place.title") }}
        />
        <Stack.Screen
          name="PlaceLimits"
          getComponent={SCREEN_LOADERS.PlaceLimits}
          options={{ title: t("place.limits") }}
        />
        <Stack.Screen
          name="PlaceChange"
          getComponent={SCREEN_LOADERS.PlaceChange}
          options={({ route }) => ({
            title: t(`placeChange.title.${route.params.kind}`),
          })}
        />
        <Stack.Screen
          name="SetAside"
          getComponent={SCREEN_LOADERS.SetAside}
          options={{ title: t("setAside.title") }}
        />
        <Stack.Screen
          name="Round"
          getComponent={SCREEN_LOADERS.Round}
          options={{
            title: t("round.title"),
            headerRight: () => (
              <PauseWhileCovered>
                <RoundHeaderActions />
              </PauseWhileCovered>
            ),
          }}
        />
        <Stack.Screen
          name="AddSensors"
          getComponent={SCREEN_LOADERS.AddSensors}
          options={{ title: t("addSensors.title") }}
        />
        <Stack.Screen
          name="BulkLimits"
          getComponent={SCREEN_LOADERS.BulkLimits}
          options={{ title: t("bulkLimits.title") }}
        />
        <Stack.Screen
          name="Settings"
          getComponent={SCREEN_LOADERS.Settings}
          options={{ title: t("settings.title") }}
        />
        <Stack.Group screenOptions={{ title: t("recovery.title") }}>
          <Stack.Screen name="Damage" getComponent={SCREEN_LOADERS.Damage} />
          <Stack.Screen
            name="SalvageReport"
            getComponent={SCREEN_LOADERS.SalvageReport}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
