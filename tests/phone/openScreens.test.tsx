import { act, screen } from "@testing-library/react-native";
import { HOUR_SECONDS } from "@/constants/time";
import { buildLog } from "@/tests/support/logs";
import {
  downloadFreezer,
  getFacade,
  pressButton,
  pressControl,
  renderApp,
  skipPhoneTime,
} from "@/tests/support/phone/phoneApp";
import { START_TIME } from "@/tests/support/virtualTime";

const IMPOSSIBLE_STAMP = 4e9;

const getSensorId = () => getFacade().sensors.storedSensors.getValue()[0].id;

/** Hourly records, of which one is set aside. */
beforeEach(async () => {
  const log = buildLog(50, START_TIME - 600, HOUR_SECONDS).with(5, [
    IMPOSSIBLE_STAMP,
    -18,
    40,
  ]);
  await renderApp({ freezer: { log } });
  await downloadFreezer();
});

test("Export's last 24 hours follow the clock", async () => {
  await pressButton("Export");
  await pressControl("radio", "24 h");
  await screen.findByText("24 records");

  await skipPhoneTime(10 * HOUR_SECONDS);

  expect(await screen.findByText("14 records")).toBeOnTheScreen();
});

test("Export says when its place is gone", async () => {
  await pressButton("Export");

  await act(async () => void getFacade().sensors.forgetSensor(getSensorId()));

  expect(
    await screen.findByText("This place is no longer listed"),
  ).toBeOnTheScreen();
});

test("Set Aside says when its last record is gone", async () => {
  await pressButton("Records set aside");

  await act(async () => void getFacade().sensors.deleteHistory(getSensorId()));

  expect(await screen.findByText("Nothing is set aside")).toBeOnTheScreen();
});
