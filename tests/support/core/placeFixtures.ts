import { ALL_TIME, DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { START_TIME } from "@/tests/support/virtualTime";
import { createStoredSensor } from "./coreFixtures";
import { launchApp } from "./testApp";

export const FRIDGE_LIMITS = { temperatureLow: 200, temperatureHigh: 800 };

export const hoursAgo = (count) => START_TIME - count * HOUR_SECONDS;
export const daysAgo = (count) => START_TIME - count * DAY_SECONDS;

/** Returns five-minute rows at 5 °C. Each `[from, to, °C]` of `episodes` replaces that; an undefined value leaves a hole. */
export function buildRows(
  from,
  to,
  episodes = [],
  { celsius = 5, humidity = 50, stepSeconds = 300 } = {},
) {
  const rows = [];
  for (let time = from; time <= to; time += stepSeconds) {
    const episode = episodes.find(
      ([start, end]) => time >= start && time < end,
    );
    rows.push([time, episode ? episode[2] : celsius, humidity]);
  }
  return rows.filter((row) => row[1] !== undefined);
}

/** Returns functions that change and read one place through the facade. */
export function accessPlace({ facade }, placeId) {
  const place = {
    id: placeId,
    getOverview: () =>
      facade.places.current.getValue().find(({ id }) => id === placeId),
    applyChange: (change, reason = "Test") =>
      facade.logbook.applyChange(
        { placeId, ...change },
        { reason, initials: "QA" },
      ),
    previewChange: (change) =>
      facade.logbook.previewChange({ placeId, ...change }),
    setLimits: (limits, options) =>
      place.applyChange({ type: "limits", limits, ...options }),
    putSensor: (sensor, from, options) =>
      place.applyChange({
        type: "move",
        sensorId: sensor.id,
        destination: placeId,
        from,
        ...options,
      }),
    removeSensor: (sensor, from) =>
      place.applyChange({
        type: "removal",
        sensorId: sensor.id,
        from,
        destination: "standby",
      }),
    markNotInUse: (from, to = null) =>
      place.applyChange({ type: "notInUse", from, to }),
    addNote: (subjects, text = "Door closed") =>
      facade.logbook.addNote(placeId, subjects, { text, initials: "QA" }),
    /** Withdraws the oldest entry that has the given properties. */
    async withdrawEntry(properties) {
      const { entry } = (await place.readItems()).findLast((item) =>
        Object.entries(properties).every(
          ([key, value]) => item.entry[key] === value,
        ),
      );
      await place.applyChange(
        { type: "withdrawal", placeId: entry.placeId, entryId: entry.id },
        "Mistake",
      );
    },
    readItems: (span = ALL_TIME) => facade.logbook.readItems(placeId, span),
    readView: (span = place.getOverview().span) =>
      facade.history.readView(placeId, span, 195),
    readExcursions: (span = ALL_TIME, filter = {}) =>
      facade.history.readExcursions(placeId, span, {
        order: "oldest",
        ...filter,
      }),
    readReport: async (period = "all") =>
      (await facade.reports.readReports({ placeIds: [placeId], period }))[0],
    readVerdict: async (period) => (await place.readReport(period)).verdict,
  };
  return place;
}

/** Stores a logger that was completely downloaded at `downloadedAt`, and returns it with its home place. */
export async function addLogger(
  app,
  { name = "Fridge", downloadedAt = START_TIME, ...options } = {},
) {
  const sensor = await createStoredSensor(app, {
    name,
    deviceId: `id of ${name}`,
    ...options,
  });
  await app.core.registry.updateProfile(sensor.id, {
    lastDownloadAt: downloadedAt,
  });
  return { ...sensor, home: accessPlace(app, sensor.placeId) };
}

/** Starts the app with a 2 to 8 °C fridge that has been logged for ten days. */
export async function launchFridge(episodes = [], options = {}) {
  const app = await launchApp();
  const sensor = await addLogger(app, {
    rows: buildRows(daysAgo(10), START_TIME, episodes),
    limits: FRIDGE_LIMITS,
    ...options,
  });
  return { app, sensor, fridge: sensor.home };
}

/** Like `launchFridge`, with one day of records. */
export function launchFridgeDay(episodes = [], options = {}) {
  const rows = buildRows(daysAgo(1), START_TIME, episodes);
  return launchFridge([], { rows, ...options });
}
