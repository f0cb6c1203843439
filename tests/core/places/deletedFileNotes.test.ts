import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  FRIDGE_LIMITS,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

let app;
let cellar;
let backupWithFile;

function importExcursion(celsius, destination) {
  const rows = buildRows(hoursAgo(12), hoursAgo(1), [
    [hoursAgo(6), hoursAgo(5), celsius],
  ]);
  return importFile(app, buildLogLines(rows), [destination]);
}

describe("a note on an excursion of a deleted file", () => {
  beforeEach(async () => {
    app = await launchApp();
    const [{ placeId }] = await importExcursion(9, { name: "Cellar" });
    cellar = accessPlace(app, placeId);
    await cellar.setLimits(FRIDGE_LIMITS);
    await cellar.addNote(await cellar.readExcursions(), "Stock is usable");
    backupWithFile = await createBackup(app);
    const { entry } = (await cellar.readItems()).find(
      (item) => item.entry.type === "import",
    );
    await app.facade.sensors.forgetSensor(entry.sensorId);
  });

  test("does not pass to the excursion of the next file", async () => {
    await importExcursion(25, cellar.id);
    expect(await cellar.readExcursions()).toMatchObject([
      { peakValue: 2500, needsNote: true, notes: [] },
    ]);
  });

  test("applies again when a backup brings the file back", async () => {
    await restoreText(app, backupWithFile);
    expect(await cellar.readExcursions()).toMatchObject([
      { needsNote: false, notes: [{ text: "Stock is usable" }] },
    ]);
  });

  test("still applies on a phone that has kept the file", async () => {
    const colleague = await launchApp();
    await restoreText(colleague, backupWithFile);
    await restoreText(colleague, await createBackup(app));
    expect(
      await accessPlace(colleague, cellar.id).readExcursions(),
    ).toMatchObject([
      { needsNote: false, notes: [{ text: "Stock is usable" }] },
    ]);
  });
});
