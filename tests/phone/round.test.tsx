import { screen } from "@testing-library/react-native";
import {
  advanceTimers,
  connectFreezer,
  goBack,
  pressButton,
  renderApp,
} from "@/tests/support/phone/phoneApp";

const DEFERRED_SCAN_TEXT = /^Scanning is paused/;

/** Each return to the list starts a scan, which Round takes over. */
async function startRoundAfterScans(scanCount) {
  await renderApp();
  await connectFreezer();
  await pressButton("Download all");
  await screen.findByText("Download complete");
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
