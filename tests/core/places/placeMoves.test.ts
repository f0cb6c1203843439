import { ALL_CSV_COLUMNS } from "@/constants/export";
import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { START_TIME } from "@/tests/support/virtualTime";
import { isCalibrationDue } from "@/utils/place/calibration";
import { listSites } from "@/utils/place/sites";

registerVirtualTime();

const SENT_AT = daysAgo(7) + 100;
const RETURNED_AT = daysAgo(3) + 100;

let app;
let logger;
let spare;
let fridge;

beforeEach(async () => {
  ({
    app,
    sensor: logger,
    fridge,
  } = await launchFridge([[SENT_AT, RETURNED_AT, -20]]));
  spare = await addLogger(app, {
    name: "Spare",
    rows: buildRows(daysAgo(10) + 17, START_TIME, [[SENT_AT, RETURNED_AT, 4]], {
      celsius: 22,
      stepSeconds: 600,
    }),
  });
});

const getPlaceOf = (sensor) =>
  app.core.placeRegistry.getPlaceOfSensor(sensor.id);

describe("a logger that a spare replaces in its own home", () => {
  beforeEach(() => fridge.putSensor(spare, SENT_AT));

  test("goes on standby", () => {
    expect(getPlaceOf(logger)).toMatchObject({
      name: "Fridge (2)",
      isStandby: true,
    });
  });

  test("no longer gives the fridge its name", async () => {
    await app.core.registry.updateProfile(logger.id, {
      deviceName: "At the lab",
    });
    expect(fridge.getOverview().name).toBe("Fridge");
  });

  test("is back when the move is withdrawn", async () => {
    await fridge.withdrawEntry({ type: "move" });
    expect((await fridge.readView()).statistics.temperature.min).toBe(-2000);
  });

  test("can be forgotten without taking the fridge with it", async () => {
    await app.facade.sensors.forgetSensor(logger.id);
    expect(fridge.getOverview()).toMatchObject({
      sensorId: spare.id,
      limits: { temperatureHigh: 800 },
    });
  });
});

describe("after its return from calibration", () => {
  beforeEach(async () => {
    await fridge.putSensor(spare, SENT_AT);
    await fridge.putSensor(logger, RETURNED_AT);
  });

  test("the spare is back in its own home", () => {
    expect(getPlaceOf(spare).id).toBe(spare.home.id);
  });

  test("the fridge has each logger's records from its time there", async () => {
    expect(await fridge.readView()).toMatchObject({
      coverage: 1,
      statistics: { temperature: { min: 400, max: 500 } },
    });
  });

  test("the fridge is in range", async () => {
    expect(await fridge.readVerdict()).toMatchObject({
      status: "inRange",
      reasons: [],
    });
  });

  test("the report gives each logger's span and interval", async () => {
    expect((await fridge.readReport()).sources).toMatchObject([
      { name: "Fridge", to: SENT_AT - 1, meanStepSeconds: 300 },
      {
        name: "Spare",
        from: SENT_AT,
        to: RETURNED_AT - 1,
        meanStepSeconds: 600,
      },
      { name: "Fridge", from: RETURNED_AT },
    ]);
  });

  test("the cursor finds the spare's record", async () => {
    expect(
      await app.facade.history.readNearestRecord(
        fridge.id,
        ALL_TIME,
        daysAgo(5),
      ),
    ).toMatchObject({
      timestamp: daysAgo(5) + 17,
      temperature: 400,
    });
  });

  test("the CSV names the place, and each row's sensor", async () => {
    const span = { from: SENT_AT - 100, to: SENT_AT + 600 };
    await app.facade.csv.shareCsv(
      {
        placeIds: [fridge.id],
        span,
        unit: "C",
        columns: ALL_CSV_COLUMNS,
        spreadsheet: null,
      },
      createTaskControl(),
    );
    expect(app.files.sharedFiles[0].text.trim().split("\n").slice(1)).toEqual([
      "2026-12-31T18:50:00Z,Fridge,id of Fridge,5.00,50.00,",
      "2026-12-31T19:00:17Z,Fridge,id of Spare,4.00,50.00,",
    ]);
  });

  test("deleting the spare's history is known to affect both places", async () => {
    expect(
      await app.facade.history.readDeletableHistories(spare.home.id),
    ).toMatchObject([{ sensorId: spare.id, otherPlaceIds: [fridge.id] }]);
  });

  test("forgetting the spare does not bring the laboratory's readings into the fridge", async () => {
    await app.facade.sensors.forgetSensor(spare.id);
    expect((await fridge.readVerdict()).status).toBe("incomplete");
  });

  test("the report lists the calibration that applied in each span", async () => {
    for (const [certificateNumber, calibratedAt] of [
      ["C-1", daysAgo(700)],
      ["C-3", daysAgo(4)],
      ["C-2", daysAgo(360)],
    ])
      await app.facade.logbook.recordCalibration(logger.id, {
        serialNumber: "S7",
        certificateNumber,
        calibratedAt,
        dueAt: null,
      });
    expect((await fridge.readReport()).sources).toMatchObject([
      { serialNumber: "S7", calibrations: [{ certificateNumber: "C-2" }] },
      { calibrations: [] },
      { calibrations: [{ certificateNumber: "C-3" }] },
    ]);
  });
});

test.each([
  [31, false],
  [30, true],
  [-1, true],
])("a calibration with %p days left is due: %p", async (dayCount, expected) => {
  const dueAt = START_TIME + dayCount * DAY_SECONDS;
  await app.facade.logbook.recordCalibration(logger.id, {
    serialNumber: "",
    certificateNumber: "",
    calibratedAt: null,
    dueAt,
  });
  expect(isCalibrationDue(fridge.getOverview().calibration, START_TIME)).toBe(
    expected,
  );
});

test("moves entered in reverse order take effect by their dates", async () => {
  await fridge.putSensor(logger, RETURNED_AT);
  await fridge.putSensor(spare, SENT_AT);
  expect((await fridge.readVerdict()).status).toBe("inRange");
});

test("a move first says where each sensor goes, and which excursions come and go", async () => {
  expect(
    await fridge.previewChange({
      type: "move",
      sensorId: spare.id,
      destination: fridge.id,
      from: SENT_AT,
    }),
  ).toMatchObject({
    addedCount: 1,
    removedCount: 1,
    relocations: [
      { sensorId: spare.id, destinationId: fridge.id },
      { sensorId: logger.id, isToStandby: true },
    ],
  });
});

test("two loggers can swap places", async () => {
  await fridge.putSensor(spare, SENT_AT, { replacedSensorDestination: "swap" });
  expect([getPlaceOf(logger).id, getPlaceOf(spare).id]).toEqual([
    spare.home.id,
    fridge.id,
  ]);
});

test("time without a sensor makes a period incomplete", async () => {
  await fridge.applyChange({
    type: "removal",
    sensorId: logger.id,
    from: SENT_AT,
    destination: "home",
  });
  await fridge.putSensor(logger, RETURNED_AT);
  expect((await fridge.readVerdict()).reasons[0]).toMatchObject({
    type: "noSensor",
    from: SENT_AT,
    to: RETURNED_AT - 1,
  });
});

describe("a logger that moves to the next customer", () => {
  let freezer;
  beforeEach(async () => {
    await app.facade.places.renameSite("", "Pharmacy");
    const destination = { name: "Freezer", site: "Kitchen" };
    freezer = accessPlace(
      app,
      await fridge.applyChange({
        type: "move",
        sensorId: logger.id,
        destination,
        from: SENT_AT,
      }),
    );
  });

  test("leaves its earlier records in the old place", () => {
    expect([
      fridge.getOverview().span.to,
      freezer.getOverview().span.from,
    ]).toEqual([SENT_AT - 100, SENT_AT + 200]);
  });

  test("does not change the site of a new sensor", async () => {
    await addLogger(app, { name: "New" });
    expect(listSites(app.facade.places.current.getValue())).toMatchObject([
      { name: "Kitchen", places: [{ name: "Freezer" }] },
      {
        name: "Pharmacy",
        places: [{ name: "Fridge" }, { name: "Spare" }, { name: "New" }],
      },
    ]);
  });

  test("cannot share a report with the other customer's places", async () => {
    await expect(
      app.facade.reports.readReports({
        placeIds: [fridge.id, freezer.id],
        period: "all",
      }),
    ).rejects.toMatchObject({
      code: "mixedSites",
    });
  });
});
