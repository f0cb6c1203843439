import { NO_LIMITS, PHONE_ALARM_RULE } from "@/constants/limits";
import { DAY_SECONDS } from "@/constants/time";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { listFittingPresets } from "@/utils/validation/limitForm";

registerVirtualTime();

const WARM_DAY = [daysAgo(5), daysAgo(4), 9];

test("backdating a humidity limit leaves a widened temperature limit where it was", async () => {
  const { fridge } = await launchFridge([WARM_DAY]);
  await fridge.setLimits({ temperatureHigh: 1200 });
  await fridge.setLimits(
    { ...fridge.getOverview().limits, humidityHigh: 6000 },
    { from: daysAgo(9) },
  );
  expect(await fridge.readExcursions()).toMatchObject([{ limitValue: 800 }]);
});

test("clearing one limit leaves the others", async () => {
  const { fridge } = await launchFridge();
  await fridge.setLimits({ temperatureLow: null });
  expect(fridge.getOverview().limits).toEqual({
    ...NO_LIMITS,
    temperatureHigh: 800,
  });
});

test("a first value with a date does not judge earlier records", async () => {
  const { fridge } = await launchFridge([WARM_DAY], { limits: undefined });
  await fridge.setLimits(FRIDGE_LIMITS, { from: daysAgo(3) });
  expect(await fridge.readExcursions()).toEqual([]);
});

describe("a limit changed with the phone's date a year behind", () => {
  let fridge;
  beforeEach(async () => {
    ({ fridge } = await launchFridge([WARM_DAY]));
    skipTime(-365 * DAY_SECONDS);
    await fridge.setLimits({ temperatureHigh: 1200 });
  });

  test("leaves past excursions", async () => {
    expect(await fridge.readExcursions()).toHaveLength(1);
  });

  test("sorts after the earlier entries", () => {
    expect(fridge.getOverview().limits.temperatureHigh).toBe(1200);
  });
});

test("saving says from when each value applies, and what judges earlier records", async () => {
  const { app, fridge } = await launchFridge();
  const limits = {
    ...FRIDGE_LIMITS,
    temperatureHigh: 1200,
    humidityHigh: 6000,
  };
  expect(
    await app.facade.logbook.previewLimits({ placeId: fridge.id, limits }),
  ).toEqual([
    {
      kind: "temperatureHigh",
      value: 1200,
      from: START_TIME + 1,
      earlierValue: 800,
    },
    { kind: "humidityHigh", value: 6000, from: null, earlierValue: null },
  ]);
});

describe("backdating a wider limit", () => {
  const BACKDATE = {
    type: "limits",
    limits: { temperatureHigh: 1200 },
    from: daysAgo(9),
  };

  test("first says how many excursions go", async () => {
    const { fridge } = await launchFridge([
      WARM_DAY,
      [hoursAgo(9), hoursAgo(8), 15],
    ]);
    expect(await fridge.previewChange(BACKDATE)).toMatchObject({
      addedCount: 0,
      removedCount: 1,
    });
  });

  test("needs a reason", async () => {
    const { fridge } = await launchFridge();
    await expect(fridge.applyChange(BACKDATE, " ")).rejects.toMatchObject({
      code: "invalidEntry",
    });
  });

  test("leaves the old limit and the note in the period's logbook", async () => {
    const { fridge } = await launchFridge([WARM_DAY]);
    await fridge.addNote(await fridge.readExcursions(), "40 doses destroyed");
    await fridge.applyChange(BACKDATE);
    const { logbook } = await fridge.readReport({
      from: daysAgo(6),
      to: daysAgo(3),
    });
    expect(logbook.slice(-2)).toMatchObject([
      {
        entry: { text: "40 doses destroyed" },
        subjects: { first: { limitValue: 800, from: daysAgo(5) } },
      },
      {
        entry: { value: 1200 },
        replacedLimits: [{ value: 800, from: daysAgo(9) }],
      },
    ]);
  });
});

describe("a first limit typed as 80 for 8", () => {
  let fridge;
  beforeEach(async () => {
    ({ fridge } = await launchFridge([WARM_DAY], {
      limits: { temperatureLow: 200, temperatureHigh: 8000 },
    }));
    await fridge.setLimits({ temperatureHigh: 800 });
    await fridge.withdrawEntry({ value: 8000 });
  });

  test("is withdrawn, so that the right one judges all records", async () => {
    expect(await fridge.readExcursions()).toMatchObject([{ limitValue: 800 }]);
  });

  test("stays visible with the reason for its withdrawal", async () => {
    expect(
      (await fridge.readItems()).filter((item) => item.isWithdrawn),
    ).toMatchObject([
      { entry: { value: 8000 }, withdrawals: [{ reason: "Mistake" }] },
    ]);
  });

  test("applies again when its withdrawal is withdrawn", async () => {
    const [withdrawal] = (await fridge.readItems()).flatMap(
      (item) => item.withdrawals,
    );
    await fridge.applyChange({ type: "withdrawal", entryId: withdrawal.id });
    expect(await fridge.readExcursions()).toEqual([]);
  });
});

test("a −80 °C freezer at −55 °C is out of range", async () => {
  const { fridge } = await launchFridge([], {
    limits: undefined,
    rows: buildRows(daysAgo(1), START_TIME, [], { celsius: -55 }),
  });
  await fridge.setLimits({ temperatureLow: -9000, temperatureHigh: -6000 });
  expect((await fridge.readVerdict()).status).toBe("outOfRange");
});

test("a limit below −100 °C is refused", async () => {
  const { fridge } = await launchFridge();
  await expect(
    fridge.setLimits({ temperatureLow: -10_001 }),
  ).rejects.toMatchObject({ code: "invalidEntry" });
});

test("a sensor that holds its limits is not offered the presets below −40 °C", () => {
  const offeredIds = listFittingPresets({
    ...PHONE_ALARM_RULE,
    temperatureRange: undefined,
  }).map(({ id }) => id);
  expect(
    listFittingPresets(PHONE_ALARM_RULE).filter(
      ({ id }) => !offeredIds.includes(id),
    ),
  ).toMatchObject([{ id: "vaccineFreezer" }, { id: "ultraLowFreezer" }]);
});

describe("a reset has cleared a logger's limits, and the fridge then fails", () => {
  let app;
  let fridge;
  const resolveConflict = (choice) =>
    runUntilSettled(app.facade.places.resolveLimitConflict(fridge.id, choice));

  beforeEach(async () => {
    app = await launchWithSensor({
      alarms: { tempLowC: 2, tempHighC: 8 },
      temperatureC: 15.22,
      logIntervalS: 300,
    });
    await app.downloadHistory();
    fridge = accessPlace(app, getOwnPlaceId(app.getStoredSensor().id));
    Object.assign(app.device.spec.alarms, { tempLowC: null, tempHighC: null });
    skipTime(27 * 3600);
    await app.downloadHistory();
  });

  test("the place's limits stay in force", async () => {
    expect(await fridge.readExcursions()).toMatchObject([
      { limitValue: 800, peakValue: 1522 },
    ]);
  });

  test("the user is told what the sensor holds", () => {
    expect(fridge.getOverview().conflictingSensorLimits).toEqual(NO_LIMITS);
  });

  test("keeping the place's limits writes them to the connected sensor", async () => {
    await app.connectSensor();
    await resolveConflict("place");
    expect(app.device.spec.alarms).toMatchObject({ tempLowC: 2, tempHighC: 8 });
  });

  test("keeping them without a connection is not asked about again", async () => {
    await resolveConflict("place");
    await app.connectSensor();
    expect(fridge.getOverview()).toMatchObject({
      limits: FRIDGE_LIMITS,
      conflictingSensorLimits: null,
    });
  });

  test("taking the sensor's leaves the failure on record", async () => {
    await resolveConflict("sensor");
    expect(fridge.getOverview()).toMatchObject({
      limits: NO_LIMITS,
      unnotedExcursionCount: 1,
    });
  });
});
