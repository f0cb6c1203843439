import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const DOWNLOAD_TIME = daysAgo(3);

describe("an excursion that includes its sensor's newest record", () => {
  let app;
  let sensor;
  let fridge;

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridge([], {
      rows: buildRows(daysAgo(4), DOWNLOAD_TIME, [
        [DOWNLOAD_TIME - 600, START_TIME, 12],
      ]),
      downloadedAt: DOWNLOAD_TIME,
    }));
  });

  const importRows = (from, to) =>
    importFile(app, buildLogLines(buildRows(from, to)), [fridge.id]);

  test("is open although a file and time not in use precede it", async () => {
    await importRows(daysAgo(5), DOWNLOAD_TIME);
    await fridge.markNotInUse(daysAgo(4), daysAgo(3.5));
    expect(await fridge.readExcursions()).toMatchObject([{ isOpen: true }]);
  });

  test("does not reopen when the sensor returns from calibration", async () => {
    const spare = await addLogger(app, { name: "Spare" });
    await fridge.putSensor(spare, DOWNLOAD_TIME + 60);
    await fridge.putSensor(sensor, START_TIME);
    expect(await fridge.readExcursions()).toMatchObject([{ isOpen: false }]);
  });

  test("is closed by a file that continues the history", async () => {
    await importRows(daysAgo(4), START_TIME);
    expect(await fridge.readExcursions()).toMatchObject([{ isOpen: false }]);
  });

  test("is closed when the place goes out of use", async () => {
    await fridge.markNotInUse(DOWNLOAD_TIME + 60);
    expect(await fridge.readExcursions()).toMatchObject([{ isOpen: false }]);
  });
});
