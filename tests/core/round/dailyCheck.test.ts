import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { findMainIssue } from "@/service/facade/round.facade";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import {
  buildFridge,
  findPreset,
  getEntry,
  GOVEE_ADVERT,
  launchRound,
  runRound,
  signRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { createLocalization } from "@/tests/support/localization";
import { buildLoggerSpec, LOGGERS } from "@/tests/support/loggers";
import { repeatValue } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";
import { describeCheckEntry } from "@/utils/format/logbook/observationText";

registerVirtualTime();

function accessFridge(app, deviceId) {
  return accessPlace(app, app.getPlace(deviceId).id);
}

/** Resolves to the figures of each signed check, newest first. */
async function readSignedFigures(app, deviceId) {
  const items = await accessFridge(app, deviceId).readItems();
  return items
    .filter(({ entry }) => entry.type === "check")
    .map(({ entry }) => entry.figures);
}

function listStatuses({ facade }) {
  return facade.round
    .getRound()
    .entries.map(({ deviceId, status }) => [deviceId, status]);
}

function buildGoveeOptions(presetId) {
  return { setups: { govee: { preset: findPreset(presetId) } } };
}

describe("a card", () => {
  test("of a 27-hour failure stands above that of a 10-minute one", async () => {
    const app = await runRound([
      buildFridge(),
      buildFridge([5, 30, 5]),
      buildFridge([5, ...repeatValue(9, 27 * 6), 5]),
    ]);
    expect(listStatuses(app)).toEqual([
      ["2", "temperatureHigh"],
      ["1", "temperatureHigh"],
      ["0", "inRange"],
    ]);
  });

  test("of a broadcast-only sensor beyond its limit is too warm, and first", async () => {
    const app = await runRound(
      [buildFridge([5, 9, 5])],
      [GOVEE_ADVERT],
      buildGoveeOptions("chilledFood"),
    );
    expect(listStatuses(app)[0]).toEqual(["govee", "temperatureHigh"]);
  });

  test("of a broadcast-only sensor within its limits claims nothing about the time before", async () => {
    const app = await runRound([], [GOVEE_ADVERT], buildGoveeOptions("room"));
    expect(listStatuses(app)).toEqual([["govee", "inRangeNow"]]);
  });

  test("includes a present reading that is not in the log yet", async () => {
    const app = await runRound([buildFridge([5, 5], { temperatureC: 11.2 })]);
    expect(getEntry(app).visit.check.figures).toMatchObject({
      presentReading: { temperature: 1120 },
      temperature: { min: 500, max: 1120 },
      status: "outOfRange",
    });
  });

  test("without limits is not in range", async () => {
    expect(getEntry(await runRound([{}])).status).toBe("noLimits");
  });

  test("shows the doubt of a download whose times cannot be verified", async () => {
    const fridge = buildFridge();
    fridge.log.splice(1, 0, [4_000_000_000, 5, 50]);
    const { status, visit } = getEntry(await runRound([fridge]));
    expect([status, visit.check.doubts.setAsideSpans]).toMatchObject([
      "incomplete",
      [{ recordCount: 1 }],
    ]);
  });

  test("on Monday covers the weekend, and nothing before Friday's check", async () => {
    const app = await runRound([buildFridge([3, 7, 5])]);
    await signRound(app);
    app.device.climate = (time) => [
      time < START_TIME + DAY_SECONDS ? 6 : 4,
      50,
    ];
    skipTime(3 * DAY_SECONDS);
    await walkRound(app);
    expect(getEntry(app).visit.check.figures.temperature).toEqual({
      min: 400,
      max: 600,
    });
  });

  test("follows limits that are set after the place was read", async () => {
    const app = await runRound([buildFridge([5, 9, 5], { alarms: null })]);
    await accessFridge(app).setLimits({ temperatureHigh: 800 });
    await advanceTime(1);
    expect(getEntry(app).status).toBe("temperatureHigh");
  });
});

describe("signing a round with a dead sensor", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([buildFridge(), buildFridge()]);
    app.simulation.sensors[1].setPower(false);
    await walkRound(app);
  });

  test("records the figures that were shown, however long the signer took", async () => {
    const shown = getEntry(app, "0").visit.check.figures;
    skipTime(HOUR_SECONDS);
    await signRound(app);
    expect(await readSignedFigures(app, "0")).toEqual([shown]);
  });

  test("records the dead sensor's place as not read", async () => {
    await signRound(app);
    expect(await readSignedFigures(app, "1")).toEqual([null]);
  });

  test("remembers the initials and the signature across a restart", async () => {
    await signRound(app, "CD");
    const { facade } = await app.restartApp();
    expect([
      facade.preferences.current.getValue().initials,
      facade.round.getRound().status,
    ]).toEqual(["CD", "signed"]);
  });

  test("keeps the signature when the app is killed as soon as the entries are stored", async () => {
    const { database } = app.core;
    const { runTransaction } = database;
    jest
      .spyOn(database, "runTransaction")
      // The first transaction stores the initials, the second the entries.
      .mockImplementationOnce(runTransaction)
      .mockImplementationOnce(runTransaction)
      .mockRejectedValue(new Error("The process was killed"));
    await Promise.allSettled([signRound(app)]);
    const { facade } = await app.restartApp();
    expect(facade.round.getRound().status).toBe("signed");
  });

  test("twice at once writes one entry", async () => {
    await Promise.allSettled([signRound(app), signRound(app)]);
    expect(await readSignedFigures(app, "0")).toHaveLength(1);
  });

  test("is refused once the readings are three hours old", async () => {
    const shown = app.facade.round.getRound();
    skipTime(3 * HOUR_SECONDS);
    await expect(app.facade.round.signCheck(shown, "AB")).rejects.toMatchObject(
      { code: "checkOutdated" },
    );
  });

  test("is refused when the figures have changed since they were shown", async () => {
    const shown = app.facade.round.getRound();
    await accessFridge(app, "0").setLimits(
      { temperatureHigh: 400 },
      { from: START_TIME - DAY_SECONDS },
    );
    await expect(app.facade.round.signCheck(shown, "AB")).rejects.toMatchObject(
      { code: "checkOutdated" },
    );
  });

  test("again after the sensor is back records that place alone", async () => {
    await signRound(app);
    app.simulation.sensors[1].setPower(true);
    await runUntilSettled(app.facade.round.continueRound());
    await signRound(app);
    expect([
      await readSignedFigures(app, "0"),
      await readSignedFigures(app, "1"),
    ]).toMatchObject([[{ status: "inRange" }], [{ status: "inRange" }, null]]);
  });

  test("is offered again for a place whose check was withdrawn", async () => {
    await signRound(app);
    await accessFridge(app, "0").withdrawEntry({ type: "check" });
    await advanceTime(1);
    expect(app.facade.round.getRound().unsignedEntries).toMatchObject([
      { deviceId: "0", status: "inRange" },
    ]);
  });
});

test("a note that is written just before signing counts in the check", async () => {
  const app = await runRound([buildFridge([5, 9, 5])]);
  const shown = app.facade.round.getRound();
  const fridge = accessFridge(app);
  await fridge.addNote(await fridge.readExcursions());
  await app.facade.round.signCheck(shown, "AB");
  expect(await readSignedFigures(app)).toMatchObject([
    { excursionCount: 1, unnotedExcursionCount: 0 },
  ]);
});

test("the summary names uncertain times, also at a place without limits", async () => {
  const fridge = buildFridge([5, 5, 5], { alarms: null });
  fridge.log.splice(1, 0, [4_000_000_000, 5, 50]);
  expect(findMainIssue(getEntry(await runRound([fridge])))).toBe(
    "uncertainTimes",
  );
});

test("a logger whose broadcasts are encrypted is read, with no present temperature", async () => {
  const logger = LOGGERS.find(({ label }) => label === "xiaomi LYWSD03MMC");
  const app = await runRound([buildLoggerSpec(logger, 5, START_TIME - 30)]);
  expect(getEntry(app).visit.readout).toMatchObject({
    source: "log",
    reading: null,
  });
});

test("a logger that sends only its humidity during the round keeps the temperature of seconds before", async () => {
  const logger = LOGGERS.find(({ label }) => label === "xiaomi LYWSD02");
  const app = await launchRound([buildLoggerSpec(logger, 5, START_TIME - 30)]);
  jest.spyOn(app.device.firmware, "buildAdvert").mockReturnValue({
    localName: "LYWSD02",
    serviceData: {
      "0000fe95-0000-1000-8000-00805f9b34fb": Buffer.from(
        "40205b0401061002f401",
        "hex",
      ),
    },
  });
  await advanceTime(2000);
  await runUntilSettled(app.facade.round.startRound());
  expect(getEntry(app).visit.readout.reading).toEqual({
    temperature: 1800,
    humidity: 5000,
  });
});

describe("a signed 8.04 °C against a limit of 8 keeps its second decimal", () => {
  let app;
  beforeEach(async () => {
    app = await runRound([buildFridge([5, 8.04, 5])]);
    await signRound(app);
    await accessFridge(app).setLimits({ temperatureHigh: 1000 });
  });

  test("in the logbook", async () => {
    const [figures] = await readSignedFigures(app);
    expect(
      describeCheckEntry(figures, createLocalization()).details.join(),
    ).toContain("8.04");
  });

  test("in the report", async () => {
    expect((await printReport(app)).text).toContain("AB · 5.0 (5.0 to 8.04)");
  });
});
