import { HOUR_SECONDS } from "@/constants/time";
import { buildLogFromTemperatures } from "@/tests/support/logs";
import { setPageTime } from "./pageTime";

/** 20 June 2026, 12:00 in Berlin. */
const STORE_ROOM_END = Date.parse("2026-06-20T10:00:00Z") / 1000;

const hoursBeforeEnd = (count) => STORE_ROOM_END - count * HOUR_SECONDS;

/** Four days of five-minute rows. An episode is `[from, to, °C]`, in hours before the end; an undefined value leaves a gap. */
function buildShelfLog(celsius, episodes) {
  const temperatures = Array.from({ length: 96 * 12 + 1 }, (_value, index) => {
    const hours = 96 - index / 12;
    const episode = episodes.find(([from, to]) => hours <= from && hours > to);
    return episode
      ? episode[2]
      : celsius + Math.round(5 * Math.sin(index / 23)) / 10;
  });
  return buildLogFromTemperatures(temperatures, STORE_ROOM_END);
}

function buildHourlyLog() {
  return Array.from({ length: 96 }, (_row, index) => {
    const low = 5.5 + (index % 6) / 10;
    return [hoursBeforeEnd(95 - index), low, 48, low + 1, 52];
  });
}

/** The door has a long excursion, a single 15.2 °C reading, two lesser excursions and a gap. The ceiling logs hourly ranges. */
function buildStoreRoom() {
  return [
    {
      id: "C1:00:00:00:02:01",
      name: "Door",
      temperatureC: 5,
      alarms: { tempLowC: 2, tempHighC: 8 },
      log: buildShelfLog(5, [
        [80, 77, 9.5],
        [48, 47.95, 15.2],
        [36, 30, undefined],
        [20, 19.5, 8.5],
        [10, 9.75, 8.04],
      ]),
    },
    {
      id: "C1:00:00:00:02:02",
      name: "Floor",
      temperatureC: 3,
      log: buildShelfLog(3, []),
    },
    {
      id: "C1:00:00:00:02:03",
      name: "Ceiling",
      family: "xiaomi",
      log: buildHourlyLog(),
    },
  ];
}

/** Downloads the three loggers, and leaves Saved Data open. */
export async function launchStoreRoom(app) {
  const sensors = buildStoreRoom();
  await setPageTime(app.page, STORE_ROOM_END + 60);
  await app.launchApp({ sensors });
  for (const { name, family } of sensors) {
    await app.downloadSensor(name, { hasPassword: family === undefined });
    await app.pressButtons(app.t("common.back"));
  }
  await app.pressButtons(app.t("saved.title"));
}

/** Starts on Saved Data. */
export async function compareAllPlaces(app) {
  await app.pressButtons(app.t("saved.select"));
  await app.toggleCheckbox(app.t("common.selectAll"));
  await app.pressButtons(app.t("compare.title"));
}
