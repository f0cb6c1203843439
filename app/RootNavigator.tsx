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
import { useDoubtToast } from "@/hooks/history/useDoubtToast";
import type { RootState } from "@/store/appStore";
import { selectPlace } from "@/store/placeSelectors";
import { selectDisplayName, selectNearbySensor } from "@/store/selectors";
import type { RootStackParams } from "@/types/common/navigation.types";
import type { SalvageReport } from "@/types/common/recovery.types";
import { AddSensorsScreen } from "./add-sensors/AddSensorsScreen";
import { AdvertisingSettingsScreen } from "./advertising-settings/AdvertisingSettingsScreen";
import { AlarmSettingsScreen } from "./alarm-settings/AlarmSettingsScreen";
import { BulkLimitsScreen } from "./bulk-limits/BulkLimitsScreen";
import { ChartScreen } from "./chart/ChartScreen";
import { CompareScreen } from "./compare/CompareScreen";
import { DeviceDetailsScreen } from "./device-details/DeviceDetailsScreen";
import { ExcursionsScreen } from "./excursions/ExcursionsScreen";
import { ExportScreen } from "./export/ExportScreen";
import { ImportScreen } from "./import/ImportScreen";
import { guardRouter } from "./navigationGuard";
import { buildHeaderOptions, buildNavigationTheme } from "./navigationTheme";
import { PauseWhileCovered } from "./PauseWhileCovered";
import { PlaceScreen } from "./place/PlaceScreen";
import { PlaceChangeScreen } from "./place-change/PlaceChangeScreen";
import { PlaceLimitsScreen } from "./place-limits/PlaceLimitsScreen";
import { DamageScreen } from "./recovery/DamageScreen";
import { SalvageReportScreen } from "./recovery/SalvageReportScreen";
import { RoundHeaderActions } from "./round/RoundHeaderActions";
import { RoundScreen } from "./round/RoundScreen";
import { SavedDataScreen } from "./saved-data/SavedDataScreen";
import { HeaderActions } from "./sensor-list/HeaderActions";
import { SensorListScreen } from "./sensor-list/SensorListScreen";
import { SetAsideScreen } from "./set-aside/SetAsideScreen";
import { SettingsScreen } from "./settings/SettingsScreen";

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
  useDoubtToast();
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
          component={DeviceDetailsScreen}
          options={({ route }) => ({
            title: findSensorName(route.params.deviceId) ?? t("details.title"),
          })}
        />
        <Stack.Screen
          name="AlarmSettings"
          component={AlarmSettingsScreen}
          options={{ title: t("limits.title") }}
        />
        <Stack.Screen
          name="AdvertisingSettings"
          component={AdvertisingSettingsScreen}
          options={{ title: t("radio.title") }}
        />
        <Stack.Screen
          name="Chart"
          component={ChartScreen}
          options={({ route }) => ({
            ...CHART_OPTIONS,
            title:
              selectPlace(store.getState(), route.params.placeId)?.name ??
              t("chart.title"),
          })}
        />
        <Stack.Screen
          name="Compare"
          component={CompareScreen}
          options={{ ...CHART_OPTIONS, title: t("compare.title") }}
        />
        <Stack.Screen
          name="Excursions"
          component={ExcursionsScreen}
          options={{ title: t("excursions.screenTitle") }}
        />
        <Stack.Screen
          name="Export"
          component={ExportScreen}
          options={{ title: t("export.title") }}
        />
        <Stack.Screen
          name="SavedData"
          component={SavedDataScreen}
          options={{ title: t("saved.title") }}
        />
        <Stack.Screen
          name="Import"
          component={ImportScreen}
          options={{ title: t("fileImport.title") }}
        />
        <Stack.Screen
          name="Place"
          component={PlaceScreen}
          options={{ title: t("place.title") }}
        />
        <Stack.Screen
          name="PlaceLimits"
          component={PlaceLimitsScreen}
          options={{ title: t("place.limits") }}
        />
        <Stack.Screen
          name="PlaceChange"
          component={PlaceChangeScreen}
          options={({ route }) => ({
            title: t(`placeChange.title.${route.params.kind}`),
          })}
        />
        <Stack.Screen
          name="SetAside"
          component={SetAsideScreen}
          options={{ title: t("setAside.title") }}
        />
        <Stack.Screen
          name="Round"
          component={RoundScreen}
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
          component={AddSensorsScreen}
          options={{ title: t("addSensors.title") }}
        />
        <Stack.Screen
          name="BulkLimits"
          component={BulkLimitsScreen}
          options={{ title: t("bulkLimits.title") }}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: t("settings.title") }}
        />
        <Stack.Group screenOptions={{ title: t("recovery.title") }}>
          <Stack.Screen name="Damage" component={DamageScreen} />
          <Stack.Screen name="SalvageReport" component={SalvageReportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
