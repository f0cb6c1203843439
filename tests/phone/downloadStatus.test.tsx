import { screen } from "@testing-library/react-native";
import { DAY_SECONDS } from "@/constants/time";
import {
  advanceTimers,
  connectFreezer,
  downloadFreezer,
  goBack,
  pressButton,
  renderApp,
  skipPhoneTime,
} from "@/tests/support/phone/phoneApp";

describe("Details, opened again after a download,", () => {
  async function reopenDetails(elapsedSeconds) {
    await renderApp();
    await downloadFreezer();
    await goBack();
    await skipPhoneTime(elapsedSeconds);
    await pressButton(/^Freezer A/);
  }

  test("shows its outcome a minute later", async () => {
    await reopenDetails(60);
    expect(screen.getByText("Download complete")).toBeOnTheScreen();
  });

  test("shows only its date a day later", async () => {
    await reopenDetails(DAY_SECONDS);
    expect(screen.queryByText("Download complete")).toBeNull();
    expect(screen.getByText(/^Last download · Jan 7, 2027/)).toBeOnTheScreen();
  });
});

describe("the list's card of a sensor that is downloading", () => {
  let sensor;
  const getCard = () => screen.getByRole("button", { name: /^Freezer A/ });

  beforeEach(async () => {
    const { simulation } = await renderApp({ phone: { bytesPerSecond: 300 } });
    [sensor] = simulation.sensors;
    await connectFreezer();
    await pressButton("Download all");
    await goBack();
  });

  test("says so", () => {
    expect(getCard()).toHaveTextContent(/Downloading…$/);
  });

  test("warns once the download has failed", async () => {
    sensor.setPower(false);
    await advanceTimers(10_000);
    expect(getCard()).toHaveTextContent(/Last download unfinished$/);
  });

  test("says nothing once the download is complete", async () => {
    await advanceTimers(10_000);
    expect(getCard()).not.toHaveTextContent(/download/i);
  });
});
