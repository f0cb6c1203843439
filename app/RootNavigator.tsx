import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useEffect, useEffectEvent } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useDamageAlert } from "@/hooks/common/useDamageAlert";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useDoubtToast } from "@/hooks/history/useDoubtToast";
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
import { FocusedStoreProvider } from "./FocusedStoreProvider";
import { ImportScreen } from "./import/ImportScreen";
import { guardRouter } from "./navigationGuard";
import { buildHeaderOptions, buildNavigationTheme } from "./navigationTheme";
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
  const { backgroundErrors } = useFacade().system;
  const showError = useEffectEvent(useErrorToast());
  useEffect(
    () => backgroundErrors.addListener((error) => showError(error)),
    [backgroundErrors],
  );
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  useDoubtToast();
  useDamageAlert(() => navigationRef.navigate("Damage"));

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
          options={{ title: t("details.title") }}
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
        <Stack.Group
          screenLayout={({ children }) => (
            <FocusedStoreProvider>{children}</FocusedStoreProvider>
          )}
        >
          <Stack.Screen
            name="Chart"
            component={ChartScreen}
            options={{
              title: t("chart.title"),
              fullScreenGestureEnabled: false,
            }}
          />
          <Stack.Screen
            name="Compare"
            component={CompareScreen}
            options={{
              title: t("compare.title"),
              fullScreenGestureEnabled: false,
            }}
          />
          <Stack.Screen
            name="Excursions"
            component={ExcursionsScreen}
            options={{ title: t("excursions.screenTitle") }}
          />
        </Stack.Group>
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
          options={({ route }) => ({
            title: t("round.title"),
            headerRight: () => (
              <RoundHeaderActions requestedSite={route.params?.site} />
            ),
          })}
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
