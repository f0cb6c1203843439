import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay());
});

describe("a place whose logger was taken out", () => {
  const importRows = (from, to) =>
    importFile(app, buildLogLines(buildRows(from, to)), [fridge.id]);
  const listRoundLabels = () =>
    app.facade.round.getRound().entries.map(({ label }) => label);

  beforeEach(async () => {
    await addLogger(app, {
      name: "Other",
      rows: buildRows(hoursAgo(2), hoursAgo(1)),
    });
    await fridge.removeSensor(sensor, hoursAgo(6));
  });

  test("stays in the round although a file filled earlier time", async () => {
    await importRows(hoursAgo(30), hoursAgo(25));
    expect(listRoundLabels()).toContain("Fridge");
  });

  test("leaves the round once files have taken over", async () => {
    await importRows(hoursAgo(6), hoursAgo(1));
    expect(listRoundLabels()).toEqual(["Other"]);
  });
});

test("a report hides the name that a logger got in a site which it has since left", async () => {
  const { home: otherPlace } = await addLogger(app, { name: "Other" });
  await app.facade.places.setSite([otherPlace.id], "Rival Ltd");
  await otherPlace.putSensor(sensor, hoursAgo(6));
  await app.core.registry.updateProfile(sensor.id, {
    deviceName: "Rival fridge",
  });
  await otherPlace.removeSensor(sensor, hoursAgo(1));

  const { text } = await printReport(app, { placeIds: [fridge.id] });

  expect(text).not.toContain("Rival");
});

test("a renewal with only a due date replaces an overdue calibration", async () => {
  const { recordCalibration } = app.facade.logbook;
  const renewal = {
    serialNumber: "",
    certificateNumber: "B",
    calibratedAt: null,
    dueAt: daysAgo(-365),
  };
  await recordCalibration(sensor.id, {
    serialNumber: "",
    certificateNumber: "A",
    calibratedAt: daysAgo(400),
    dueAt: daysAgo(35),
  });

  await recordCalibration(sensor.id, renewal);

  expect(fridge.getOverview().calibration).toMatchObject(renewal);
});

test("a report does not call a calibration overdue that an undated one renewed in time", async () => {
  for (const dueAt of [daysAgo(-5), daysAgo(-365)])
    await app.facade.logbook.recordCalibration(sensor.id, {
      serialNumber: "",
      certificateNumber: "",
      calibratedAt: null,
      dueAt,
    });
  skipTime(10 * DAY_SECONDS);

  const { text } = await printReport(app, { period: "30d" });

  expect(text).toContain("Due date: 12 Jan 2027");
});

test("a second undated renewal leaves the certificate of an earlier period alone", async () => {
  for (const [year, certificateNumber] of ["A", "B", "C"].entries()) {
    await app.facade.logbook.recordCalibration(sensor.id, {
      serialNumber: "",
      certificateNumber,
      calibratedAt: null,
      dueAt: daysAgo(-365 * (year + 1)),
    });
    skipTime(360 * DAY_SECONDS);
  }

  const { sources } = await fridge.readReport();

  expect(sources[0].calibrations).toMatchObject([{ certificateNumber: "A" }]);
});
