import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

const SPAN = { from: hoursAgo(12), to: hoursAgo(1) };

let app;
let cellar;

/** An undefined `celsius` leaves a gap. */
const buildEpisodeRows = (celsius) =>
  buildRows(SPAN.from, SPAN.to, [[hoursAgo(6), hoursAgo(5), celsius]]);

const importEpisode = (celsius, destination) =>
  importFile(app, buildLogLines(buildEpisodeRows(celsius)), [destination]);

async function launchCellar(celsius) {
  app = await launchApp();
  const [{ placeId }] = await importEpisode(celsius, { name: "Cellar" });
  cellar = accessPlace(app, placeId);
  await cellar.setLimits(FRIDGE_LIMITS);
}

async function restoreOnNewPhone() {
  const colleague = await launchApp();
  await restoreText(colleague, await createBackup(app));
  return accessPlace(colleague, cellar.id);
}

describe("a note on a file's gap", () => {
  const readReasons = async (place = cellar) =>
    (await place.readVerdict(SPAN)).reasons;

  beforeEach(async () => {
    await launchCellar(undefined);
    await cellar.addNote(await readReasons(), "Battery changed");
  });

  test("does not explain the time without a sensor after the file is deleted", async () => {
    const { entry } = (await cellar.readItems()).find(
      (item) => item.entry.type === "import",
    );
    await app.facade.sensors.forgetSensor(entry.sensorId);
    expect(await readReasons()).toMatchObject([
      { type: "noSensor", notes: [] },
    ]);
  });

  test("does not pass to the gap of the file that replaces it", async () => {
    await cellar.withdrawEntry({ type: "import" });
    await importEpisode(undefined, cellar.id);
    expect(await readReasons()).toMatchObject([{ type: "gap", notes: [] }]);
  });

  test("does not explain a change that is dated in the future", async () => {
    await cellar.markNotInUse(daysAgo(-300));
    expect(await readReasons()).toMatchObject([
      { type: "futureChange", notes: [] },
      { type: "gap", notes: [{ text: "Battery changed" }] },
    ]);
  });

  test("stays apart from a note on time without a sensor after a restore", async () => {
    await cellar.withdrawEntry({ type: "import" });
    await cellar.addNote(await readReasons(), "Logger lost");
    expect(await readReasons(await restoreOnNewPhone())).toMatchObject([
      { type: "noSensor", notes: [{ text: "Logger lost" }] },
    ]);
  });
});

describe("a file's noted excursion of 9 °C, replaced by a logger's", () => {
  async function putLogger(celsius) {
    await cellar.putSensor(
      await addLogger(app, { rows: buildEpisodeRows(celsius) }),
      SPAN.from,
    );
  }

  beforeEach(async () => {
    await launchCellar(9);
    await cellar.addNote(await cellar.readExcursions(), "Stock is usable");
  });

  test.each([
    [8.2, false],
    [9.5, false],
    [9.6, true],
  ])("at %s °C has needsNote=%s", async (celsius, needsNote) => {
    await putLogger(celsius);
    expect(await cellar.readExcursions()).toMatchObject([{ needsNote }]);
  });

  test("needs a new note for a worse peak on a colleague's phone too", async () => {
    await putLogger(25);
    const restored = await restoreOnNewPhone();
    expect(await restored.readExcursions()).toMatchObject([
      { peakValue: 2500, needsNote: true },
    ]);
  });
});
