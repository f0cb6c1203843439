import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";
import type { RadioConfig, RadioOptions } from "@/types/sensor/config.types";
import type { SalvageReport } from "./recovery.types";

export type PlaceChangeKind =
  "replace" | "putIn" | "move" | "notInUse" | "backInUse";

export type RootStackParams = {
  SensorList: undefined;
  DeviceDetails: { deviceId: string };
  AlarmSettings: { deviceId: string };
  AdvertisingSettings: {
    deviceId: string;
    radio: RadioConfig;
    radioOptions: RadioOptions;
  };
  Chart: { placeId: PlaceId; focusSpan?: TimeSpan };
  Compare: { placeIds: PlaceId[] };
  Excursions: { placeId: PlaceId; span?: TimeSpan; isUnnotedOnly?: boolean };
  /** `chartSpan` is what the chart was showing. It is offered, and All stays the default. */
  Export: { placeIds: PlaceId[]; chartSpan?: TimeSpan };
  SavedData: undefined;
  /** `placeId` is suggested as the destination. */
  Import: { placeId: PlaceId } | undefined;
  Place: { placeId: PlaceId };
  PlaceLimits: { placeId: PlaceId };
  PlaceChange: { placeId: PlaceId; kind: PlaceChangeKind };
  SetAside: { sensorId: number };
  Round: { site: string } | undefined;
  AddSensors: { site: string } | undefined;
  BulkLimits: { site: string };
  Settings: undefined;
  Damage: undefined;
  SalvageReport: SalvageReport;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

/** The route of any screen. Its name tells its params. */
export type ScreenRoute = {
  [Name in keyof RootStackParams]: ScreenProps<Name>["route"];
}[keyof RootStackParams];
