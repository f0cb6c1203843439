import { range } from "d3-array";
import { runDownload } from "@/service/download/runDownload";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace, launchFridge } from "@/tests/support/core/placeFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const LOGGED_COUNT = 3000;
const STORED_COUNT = 2000;
/** Holds one excursion. */
const FIRST_BATCH = range(STORED_COUNT).map((position) => ({
  position,
  sensorTime: START_TIME - 60 * (LOGGED_COUNT - position),
  temperature: position === 100 ? 900 : 500,
  humidity: null,
  batteryPercent: null,
}));

/** Starts a first download that never ends, and resolves once `FIRST_BATCH` is stored. */
async function launchWithStalledDownload() {
  const { app, sensor, fridge } = await launchFridge([], { rows: [] });
  await new Promise((onStored) => {
    const history = {
      traits: { powerLoss: "clockRestarts", numbering: "counter" },
      async requestRecords(request) {
        request.beginTransfer({
          sensorTime: START_TIME,
          firstPosition: 0,
          endPosition: LOGGED_COUNT,
        });
        skipTime(1);
        await request.writeRecords(FIRST_BATCH);
        onStored();
        await new Promise(() => undefined);
      },
    };
    void runDownload(app.core, {
      sensorId: sensor.id,
      connection: { history, advert: { model: {} } },
      signal: new AbortController().signal,
      onProgress: () => undefined,
    });
  });
  return { app, fridge };
}

test("excursions that are read during a download cover its stored records", async () => {
  const { fridge } = await launchWithStalledDownload();
  expect(await fridge.readExcursions()).toHaveLength(1);
});

test("the next start counts the records and excursions of a killed download", async () => {
  const { app, fridge } = await launchWithStalledDownload();
  const restarted = await app.restartApp();
  expect(accessPlace(restarted, fridge.id).getOverview()).toMatchObject({
    recordCount: STORED_COUNT,
    unnotedExcursionCount: 1,
  });
});
