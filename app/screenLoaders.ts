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
import { PlaceScreen } from "./place/PlaceScreen";
import { PlaceChangeScreen } from "./place-change/PlaceChangeScreen";
import { PlaceLimitsScreen } from "./place-limits/PlaceLimitsScreen";
import { DamageScreen } from "./recovery/DamageScreen";
import { SalvageReportScreen } from "./recovery/SalvageReportScreen";
import { RoundScreen } from "./round/RoundScreen";
import { SavedDataScreen } from "./saved-data/SavedDataScreen";
import { SetAsideScreen } from "./set-aside/SetAsideScreen";
import { SettingsScreen } from "./settings/SettingsScreen";

/** A first call evaluates the screen's modules. */
export const SCREEN_LOADERS = {
  DeviceDetails: () => DeviceDetailsScreen,
  Round: () => RoundScreen,
  SavedData: () => SavedDataScreen,
  Chart: () => ChartScreen,
  Export: () => ExportScreen,
  Place: () => PlaceScreen,
  AddSensors: () => AddSensorsScreen,
  Excursions: () => ExcursionsScreen,
  AlarmSettings: () => AlarmSettingsScreen,
  AdvertisingSettings: () => AdvertisingSettingsScreen,
  Compare: () => CompareScreen,
  Import: () => ImportScreen,
  PlaceLimits: () => PlaceLimitsScreen,
  PlaceChange: () => PlaceChangeScreen,
  SetAside: () => SetAsideScreen,
  BulkLimits: () => BulkLimitsScreen,
  Settings: () => SettingsScreen,
  Damage: () => DamageScreen,
  SalvageReport: () => SalvageReportScreen,
};

/** These are preloaded after start-up, in this order. */
export const FREQUENT_SCREEN_LOADERS = [
  SCREEN_LOADERS.DeviceDetails,
  SCREEN_LOADERS.Round,
  SCREEN_LOADERS.SavedData,
  SCREEN_LOADERS.Chart,
  SCREEN_LOADERS.Export,
  SCREEN_LOADERS.Place,
  SCREEN_LOADERS.AddSensors,
  SCREEN_LOADERS.Excursions,
];
