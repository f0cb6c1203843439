import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { ScenarioInput, SensorInput } from "@/dev/simulator/scenario";
import { buildStandardUuid } from "@/dev/simulator/wire";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  computeFreezerClimate,
  createFridgeClimate,
  createRoomClimate,
  generateLog,
  sampleClimate,
  type Climate,
} from "./climates";

const FIRST_VISIT_KEY = "sampleSite.firstVisitAt";

/** Stored, so that records already downloaded keep their values after a reload. */
function getFirstVisitTime(): number {
  const firstVisitAt =
    Number(localStorage.getItem(FIRST_VISIT_KEY)) || getCurrentTime();
  localStorage.setItem(FIRST_VISIT_KEY, String(firstVisitAt));
  return firstVisitAt;
}

function generateReadings(
  climate: Climate,
  dayCount: number,
  stepMinutes: number,
): Partial<SensorInput> {
  const stepSeconds = stepMinutes * MINUTE_SECONDS;
  const [, temperatureC, humidity] = sampleClimate(climate, getCurrentTime());
  return {
    temperatureC,
    humidity,
    rssiNoiseDb: 1,
    log: generateLog(
      climate,
      getCurrentTime(),
      (dayCount * DAY_SECONDS) / stepSeconds,
      stepSeconds,
    ),
  };
}

/** A small pharmacy site, with one sensor for each state that the list can show. */
export function createSampleSite(): ScenarioInput {
  const fridgeClimate = createFridgeClimate(
    getFirstVisitTime() - 48 * MINUTE_SECONDS,
  );
  return {
    sensors: [
      {
        id: "C1:4E:20:7A:31:01",
        name: "Freezer A",
        rssi: -48,
        batteryPct: 87,
        alarms: { tempLowC: -25, tempHighC: -15 },
        ...generateReadings(computeFreezerClimate, 35, 5),
      },
      {
        id: "C1:4E:20:7A:31:02",
        name: "Medicine Fridge",
        rssi: -54,
        batteryPct: 74,
        alarms: { tempLowC: 2, tempHighC: 8 },
        ...generateReadings(fridgeClimate, 21, 5),
        temperatureC: 10.4,
      },
      {
        id: "C1:4E:20:7A:31:03",
        name: "Lab 2",
        rssi: -59,
        batteryPct: 96,
        alarms: { tempLowC: 15, tempHighC: 25, humHigh: 60 },
        ...generateReadings(createRoomClimate(21.4, 1.1, 44), 42, 10),
      },
      {
        id: "C1:4E:20:7A:31:04",
        name: "Dry Store",
        rssi: -63,
        batteryPct: 12,
        ...generateReadings(createRoomClimate(18.2, 0.7, 38), 28, 15),
      },
      {
        id: "BC:57:29:0A:6D:15",
        family: "kbeacon",
        name: "Cold Room",
        rssi: -66,
        batteryPct: 91,
        alarms: { tempHighC: 5 },
        ...generateReadings(createRoomClimate(3.1, 0.5, 78), 21, 5),
      },
      {
        id: "A4:C1:38:F0:2A:ED",
        family: "pvvx",
        name: "Dispensary",
        rssi: -69,
        batteryPct: 64,
        ...generateReadings(createRoomClimate(20.6, 1.4, 49), 60, 30),
      },
      {
        id: "E7:1B:52:C8:88:4F",
        family: "ruuvi",
        name: "Ruuvi 884F",
        rssi: -72,
        batteryPct: 82,
        ...generateReadings(createRoomClimate(12.3, 0.4, 68), 10, 5),
      },
      {
        id: "C1:4E:20:7A:31:05",
        name: "Spare Logger",
        rssi: -75,
        batteryPct: 100,
        temperatureC: 22.1,
        humidity: 41.5,
      },
      {
        id: "C1:4E:20:7A:31:06",
        name: "Loading Dock",
        rssi: -91,
        batteryPct: 58,
        ...generateReadings(createRoomClimate(7.5, 3.2, 72), 30, 10),
      },
    ],
    adverts: [
      {
        id: "A4:C1:38:5B:6C:21",
        rssi: -78,
        localName: "GVH5075_6C21",
        manufacturerData: "88ec000355624e00",
      },
      {
        id: "D8:2E:AD:41:90:3C",
        rssi: -81,
        serviceData: { [buildStandardUuid(0xfd3d)]: "540047049334" },
      },
    ],
  };
}
