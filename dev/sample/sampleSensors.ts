import type { Climate } from "@/dev/simulator/DataLogger";
import type { ScenarioInput, SensorInput } from "@/dev/simulator/scenario";
import { buildStandardUuid } from "@/dev/simulator/wire";
import {
  computeFreezerClimate,
  createHourlyExtremes,
  createRoomClimate,
} from "./climates";

export interface SampleLogger extends SensorInput {
  climate: Climate;
  dayCount: number;
  logIntervalS: number;
}

/** One sensor for each state that the list can show. Most brands advertise a fixed name. */
// prettier-ignore
export function listSampleLoggers(fridgeClimate: Climate): SampleLogger[] {
  return [
    {
      id: "C1:4E:20:7A:31:01", family: "reference", name: "Freezer A", rssi: -48, batteryPct: 87,
      alarms: { tempLowC: -25, tempHighC: -15 },
      climate: computeFreezerClimate, dayCount: 35, logIntervalS: 300,
    },
    {
      id: "BC:57:29:0A:6D:15", family: "kbeacon", name: "Medicine Fridge", rssi: -53, batteryPct: 74,
      alarms: { tempLowC: 2, tempHighC: 8 },
      climate: fridgeClimate, dayCount: 21, logIntervalS: 300,
    },
    {
      id: "A4:C1:38:5B:6C:21", family: "govee", model: "H5075", rssi: -57, batteryPct: 78,
      climate: createRoomClimate(3.6, 0.5, 78), dayCount: 20, logIntervalS: 60,
    },
    {
      id: "D8:2E:AD:41:90:3C", family: "switchbot", model: "Meter Plus", rssi: -60, batteryPct: 71,
      climate: createRoomClimate(19.4, 0.9, 52), dayCount: 5, logIntervalS: 120,
    },
    {
      id: "B8:59:CE:33:3C:62", family: "thermopro", model: "TP357S", rssi: -63, batteryPct: 12,
      climate: createRoomClimate(18.2, 0.7, 38), dayCount: 14, logIntervalS: 60,
    },
    {
      id: "A4:C1:38:F0:2A:ED", family: "pvvx", name: "Dispensary", rssi: -66, batteryPct: 64,
      climate: createRoomClimate(20.6, 1.4, 49), dayCount: 60, logIntervalS: 1800,
    },
    {
      id: "E7:1B:52:C8:88:4F", family: "ruuvi", name: "Ruuvi 884F", rssi: -69, batteryPct: 82,
      climate: createRoomClimate(12.3, 0.4, 68), dayCount: 10, logIntervalS: 300,
    },
    {
      id: "F1:6A:0C:94:E2:E7", family: "sensirion", rssi: -72,
      climate: createRoomClimate(21.4, 1.1, 44), dayCount: 42, logIntervalS: 600,
    },
    {
      id: "FA:17:B6:2C:55:08", family: "bluemaestro", name: "Van 2", rssi: -75, batteryPct: 93,
      climate: createRoomClimate(5.2, 0.8, 61), dayCount: 60, logIntervalS: 3600,
    },
    {
      id: "A4:C1:38:02:83:F4", family: "xiaomi", name: "LYWSD03MMC", rssi: -78,
      climate: createHourlyExtremes(createRoomClimate(22.1, 1.3, 41)), dayCount: 30, logIntervalS: 3600,
    },
    {
      id: "63:06:00:00:0D:FE", family: "thermobeacon", name: "ThermoBeacon", rssi: -91, batteryPct: 58,
      climate: createRoomClimate(7.5, 3.2, 72), dayCount: 10, logIntervalS: 600,
    },
  ];
}

/** An Inkbird and a Qingping, whose logs are not public. */
export const SAMPLE_ADVERTS: ScenarioInput["adverts"] = [
  {
    id: "49:42:08:00:2B:7E",
    rssi: -81,
    localName: "tps",
    manufacturerData: "62f800000000005108",
  },
  {
    id: "58:2D:34:10:C5:9A",
    rssi: -83,
    localName: "Qingping Temp RH M",
    serviceData: {
      [buildStandardUuid(0xfdcd)]: "08169ac510342d580104d000c701020156",
    },
  },
];
