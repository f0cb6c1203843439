import { HOUR_SECONDS } from "@/constants/time";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { swapBackups } from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import { buildFridge, findPreset } from "@/tests/support/core/roundFixtures";
import { launchSecondPhone } from "@/tests/support/core/runningLogger";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

let phone;
let colleague;

const accessFridge = (app) => accessPlace(app, app.getPlace().id);

const setHighDelay = (app, temperatureHigh) =>
  accessFridge(app).setLimits({}, { delays: { temperatureHigh } });

async function saveAlarms(app, changes = {}) {
  await app.connectSensor();
  await runUntilSettled(
    app.facade.sensorSettings.saveAlarms(
      app.core.nearby.sensors.getValue()[0],
      { ...app.getPlace().limits, ...changes, lowBatteryEnabled: false },
    ),
  );
  await runUntilSettled(app.core.session.disconnectSensor());
}

async function keepLimitsInForce(app) {
  await app.connectSensor();
  await runUntilSettled(
    app.facade.places.resolveLimitConflict(app.getPlace().id, "place"),
  );
  await runUntilSettled(app.core.session.disconnectSensor());
}

async function applyBulkLimits(app, temperatureHigh = 800) {
  await app.scanSensors();
  await runUntilSettled(
    app.facade.round.applyLimits({
      sensorIds: [app.getStoredSensor().id],
      limits: { temperatureLow: 200, temperatureHigh },
      password: TEST_PASSWORD,
      signal: new AbortController().signal,
      onResult: () => {},
    }),
  );
}

async function addWithPreset(app, presetId) {
  const [nearby] = await app.scanSensors();
  await app.facade.round.addSensors(
    [nearby],
    { password: TEST_PASSWORD, shouldRemember: true },
    { setups: { [nearby.deviceId]: { preset: findPreset(presetId) } } },
  );
}

beforeEach(async () => {
  phone = await launchWithSensor(buildFridge());
  await phone.downloadHistory();
  colleague = await launchSecondPhone(phone);
  await swapBackups(phone, colleague);
});

describe("after a colleague's unseen change from 8 to 10 °C", () => {
  beforeEach(async () => {
    await saveAlarms(colleague, { temperatureHigh: 1000 });
    skipTime(HOUR_SECONDS);
  });

  test.each([
    ["Keep those in force", keepLimitsInForce],
    ["saving unchanged alarms", saveAlarms],
    ["Set limits with unchanged values", applyBulkLimits],
  ])(
    "9 °C after %s stays out of range in the merge",
    async (_name, confirmLimits) => {
      await confirmLimits(phone);
      phone.device.climate = () => [9, 50];
      skipTime(HOUR_SECONDS);
      await phone.downloadHistory();

      await swapBackups(phone, colleague);

      const { status } = await accessFridge(colleague).readVerdict();
      expect(status).toBe("outOfRange");
    },
  );

  test("an earlier withdrawal of the same value does not cancel the confirmation", async () => {
    await setHighDelay(phone, HOUR_SECONDS);
    await accessFridge(phone).withdrawEntry({ delaySeconds: HOUR_SECONDS });
    await keepLimitsInForce(phone);

    await swapBackups(phone, colleague);

    expect(colleague.getPlace().limits.temperatureHigh).toBe(800);
  });

  test("Keep those in force does not take the delay of the value that it replaces", async () => {
    await setHighDelay(colleague, HOUR_SECONDS);
    skipTime(HOUR_SECONDS);
    await keepLimitsInForce(phone);

    await swapBackups(phone, colleague);

    expect(colleague.getPlace().delays.temperatureHigh).toBe(0);
  });

  test("Keep those in force needs no connection to outrank that change", async () => {
    await phone.downloadHistory();
    await phone.facade.places.resolveLimitConflict(
      phone.getPlace().id,
      "place",
    );
    await swapBackups(phone, colleague);
    expect(colleague.getPlace().limits.temperatureHigh).toBe(800);
  });

  test("the merged logbook says what the confirmation replaced", async () => {
    await keepLimitsInForce(phone);

    await swapBackups(phone, colleague);

    expect((await accessFridge(phone).readItems())[0]).toMatchObject({
      entry: { value: 800 },
      replacedLimits: [{ value: 1000 }],
    });
  });

  test("withdrawing the confirmation restores that change", async () => {
    await keepLimitsInForce(phone);
    await swapBackups(phone, colleague);

    await accessFridge(phone).withdrawEntry({ start: "confirmed" });

    expect(phone.getPlace().limits.temperatureHigh).toBe(1000);
  });

  test("a withdrawn confirmation stays in the logbook", async () => {
    await keepLimitsInForce(phone);
    await swapBackups(phone, colleague);

    await accessFridge(phone).withdrawEntry({ start: "confirmed" });

    expect((await accessFridge(phone).readItems())[0]).toMatchObject({
      entry: { value: 800 },
      isWithdrawn: true,
    });
  });

  test("Keep those in force leaves a change to a limit that was not in conflict", async () => {
    await accessFridge(colleague).setLimits({ temperatureLow: 300 });
    skipTime(HOUR_SECONDS);
    await keepLimitsInForce(phone);

    await swapBackups(phone, colleague);

    expect(phone.getPlace().limits.temperatureLow).toBe(300);
  });
});

describe("after a colleague's unseen removal of a delay", () => {
  beforeEach(async () => {
    await addWithPreset(phone, "chilledFood");
    await swapBackups(phone, colleague);
    await setHighDelay(colleague, 0);
    skipTime(HOUR_SECONDS);
  });

  test("Keep those in force does not restore the delay", async () => {
    await keepLimitsInForce(phone);

    await swapBackups(phone, colleague);

    expect(colleague.getPlace().delays.temperatureHigh).toBe(0);
  });

  test("choosing the preset again restores the delay", async () => {
    await addWithPreset(phone, "chilledFood");

    await swapBackups(phone, colleague);

    expect(colleague.getPlace().delays.temperatureHigh).toBe(1800);
  });
});

test("withdrawing a value cancels the confirmation of another phone's copy", async () => {
  await applyBulkLimits(phone, 8000);
  skipTime(HOUR_SECONDS);
  const newPhone = await launchSecondPhone(phone);
  await newPhone.downloadHistory();
  await applyBulkLimits(newPhone, 8000);
  await accessFridge(phone).withdrawEntry({ value: 8000 });

  await swapBackups(phone, newPhone);

  expect(newPhone.getPlace().limits.temperatureHigh).toBe(800);
});

test("a limit that was chosen to be off still takes its first value for earlier records", async () => {
  const fridge = accessFridge(phone);
  await fridge.setLimits({}, { confirmedKinds: ["humidityHigh"] });

  await fridge.setLimits({ humidityHigh: 1000 });

  expect((await fridge.readVerdict()).status).toBe("outOfRange");
});

test("a preset restores the low limit that a colleague had cleared", async () => {
  await accessFridge(phone).setLimits({ temperatureHigh: 1000 });
  await addWithPreset(colleague, "chilledFood");
  skipTime(HOUR_SECONDS);
  await addWithPreset(phone, "medicineFridge");

  await swapBackups(phone, colleague);

  expect(phone.getPlace().limits).toMatchObject({
    temperatureLow: 200,
    temperatureHigh: 800,
  });
});

test("a confirmation that changes nothing leaves the logbook's items as they are", async () => {
  const expected = await accessFridge(phone).readItems();

  await applyBulkLimits(phone);

  expect(await accessFridge(phone).readItems()).toEqual(expected);
});

test("one withdrawal covers a mistyped limit that was applied twice", async () => {
  await applyBulkLimits(phone, 8000);
  await applyBulkLimits(phone, 8000);

  await accessFridge(phone).withdrawEntry({ value: 8000 });

  expect(phone.getPlace().limits.temperatureHigh).toBe(800);
});

test.each([
  ["Set limits", applyBulkLimits],
  ["a preset", (app) => addWithPreset(app, "medicineFridge")],
])(
  "%s outranks a colleague's change that never reached the sensor",
  async (_name, confirmLimits) => {
    await accessFridge(colleague).setLimits({ temperatureHigh: 1000 });
    skipTime(HOUR_SECONDS);
    await confirmLimits(phone);
    await swapBackups(phone, colleague);
    expect(colleague.getPlace().limits.temperatureHigh).toBe(800);
  },
);
