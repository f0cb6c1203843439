import { screen } from "@testing-library/react-native";
import {
  advanceTimers,
  connectFreezer,
  downloadFreezer,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";

const TAP_INTERVAL_MS = 200;

/** Taps one button, and returns the one that a second tap would then meet. */
async function findSecondTarget(firstName, secondName) {
  await pressButton(firstName);
  await advanceTimers(TAP_INTERVAL_MS);
  return screen.getByRole("button", { name: secondName });
}

describe("in a round, a double tap", () => {
  beforeEach(async () => {
    const { simulation } = await renderApp();
    await downloadFreezer();
    await goBack();
    simulation.sensors[0].setPower(false);
    await pressButton("Round");
  });

  test("on Start round does not stop it", async () => {
    expect(await findSecondTarget("Start round", "Stop round")).toBeDisabled();
  });

  test("on Sign check does not sign", async () => {
    await pressButton("Start round");
    await pressButton("Stop round");
    expect(
      await findSecondTarget("Sign check", "Sign without notes"),
    ).toBeDisabled();
  });

  test("on Apply neither cancels the limits nor leaves their results", async () => {
    await pressButton("Set limits");
    await pressControl("radio", "Frozen food");
    await pressControl("checkbox", "Freezer A");
    expect(await findSecondTarget("Apply", /^(Cancel|Done)$/)).toBeDisabled();
  });
});

test("a double tap on Save does not cancel a write that waits", async () => {
  await renderApp({ phone: { bytesPerSecond: 300 } });
  await connectFreezer();
  await pressButton("Download all");
  await pressButton("Radio");
  expect(await findSecondTarget("Save", "Do not send")).toBeDisabled();
});

test("a double tap on Download all does not consent to risking the log", async () => {
  await renderApp({ freezer: { family: "ruuvi", firmware: "3.28.0" } });
  await pressButton(/^(Freezer A|Ruuvi)/);
  await pressButton("Connect");
  expect(
    await findSecondTarget("Download all", "Download anyway"),
  ).toBeDisabled();
});
