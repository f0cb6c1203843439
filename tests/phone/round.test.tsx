import { screen } from "@testing-library/react-native";
import {
  advanceTimers,
  downloadFreezer,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";

const DEFERRED_SCAN_TEXT = /^Scanning is paused/;

/** Each return to the list starts a scan, which Round takes over. */
async function startRoundAfterScans(scanCount) {
  await renderApp();
  await downloadFreezer();
  await goBack();
  await advanceTimers(31_000);
  for (let count = 0; count < scanCount; count++) {
    await pressButton("Settings");
    await goBack();
  }
  await pressButton("Round");
  await pressButton("Start round");
}

test("Start round needs no scan start of its own", async () => {
  await startRoundAfterScans(5);
  expect(screen.queryByText(DEFERRED_SCAN_TEXT)).toBeNull();
});

test("a round that waits for Android's scan limit says so", async () => {
  await startRoundAfterScans(6);
  expect(screen.getByText(DEFERRED_SCAN_TEXT)).toBeOnTheScreen();
});

describe("Start a new round, with unsigned results,", () => {
  beforeEach(async () => {
    const { simulation } = await renderApp({ freezer: { family: "pvvx" } });
    await pressButton("Round");
    await pressButton("Add sensors");
    await pressControl("checkbox", "Freezer A");
    await pressButton("Add");
    await pressButton("Start round");
    await screen.findByText("Round finished");
    simulation.sensors[0].setPower(false);
    await pressButton("Start a new round");
  });

  test("keeps them on Cancel", async () => {
    await pressButton("Cancel");
    expect(screen.getByText(/of 1 read$/)).toHaveTextContent("1 of 1 read");
  });

  test("starts again on Discard", async () => {
    await pressButton("Discard");
    expect(screen.getByText(/of 1 read$/)).toHaveTextContent("0 of 1 read");
  });
});
