import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { createLocalization } from "@/tests/support/localization";
import { describeLogbookItem } from "@/utils/format/logbook/logbookText";
import { draftWithdrawal } from "@/utils/place/draftWithdrawal";

registerVirtualTime();

async function describeNewestEntry({ facade }, place) {
  const [item] = await place.readItems();
  return describeLogbookItem(item, {
    ...createLocalization(),
    place: place.getOverview(),
    places: facade.places.current.getValue(),
    sensors: facade.sensors.storedSensors.getValue(),
  });
}

test("a backdated limit names its date, what it replaced and its reason", async () => {
  const { app, fridge } = await launchFridge();
  await fridge.setLimits({ temperatureHigh: 1200 }, { from: daysAgo(3) });
  expect(await describeNewestEntry(app, fridge)).toEqual({
    title: "High temperature limit: 12.0\u00a0°C",
    details: [
      "Backdated to 4 Jan 2027, 19:50",
      "Replaces 8.0\u00a0°C",
      "Reason: Test",
    ],
    signature: "7 Jan 2027, 19:50 · QA",
    withdrawals: [],
  });
});

describe("a sensor that replaces another", () => {
  let app, fridge, cellar;
  beforeEach(async () => {
    ({ app, fridge } = await launchFridge());
    cellar = await addLogger(app, { name: "Cellar", rows: [] });
    await fridge.putSensor(cellar, daysAgo(1));
  });

  test("is a replacement where it arrives", async () => {
    expect(await describeNewestEntry(app, fridge)).toMatchObject({
      title: "Sensor replaced",
      details: [
        "From 6 Jan 2027, 19:50",
        "In: Cellar (id of Cellar)",
        "Out: Fridge (id of Fridge)",
        "Reason: Test",
      ],
    });
  });

  test("names its destination where it leaves", async () => {
    expect((await describeNewestEntry(app, cellar.home)).details).toContain(
      "Out: Cellar (id of Cellar), to Fridge",
    );
  });

  test("does not name a destination of another site", async () => {
    await app.facade.places.setSite([fridge.id], "Bakery");
    expect((await describeNewestEntry(app, cellar.home)).details).toContain(
      "Out: Cellar (id of Cellar)",
    );
  });
});

test("an entry can be withdrawn again after it was reinstated", async () => {
  const { app, fridge } = await launchFridge();
  for (const reason of ["first", "second", "third"])
    await fridge.applyChange(
      draftWithdrawal((await fridge.readItems())[0]),
      reason,
    );
  expect((await describeNewestEntry(app, fridge)).withdrawals).toEqual([
    "Withdrawn · 7 Jan 2027, 19:50 · QA · Reason: first",
    "Reinstated · 7 Jan 2027, 19:50 · QA · Reason: second",
    "Withdrawn · 7 Jan 2027, 19:50 · QA · Reason: third",
  ]);
});
