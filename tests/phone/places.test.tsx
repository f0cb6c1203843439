import { act, screen } from "@testing-library/react-native";
import { buildLogFromTemperatures } from "@/tests/support/logs";
import {
  advanceTimers,
  connectFreezer,
  getFacade,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** The freezer's limit is −10 °C. It logged −7.5 °C last, and now advertises −18 °C. */
beforeEach(async () => {
  const log = buildLogFromTemperatures([-20, -7.5], getCurrentTime(), 600);
  await renderApp({ freezer: { temperatureC: -18, log } });
  await connectFreezer();
  await pressButton("Download all");
  await screen.findByText("Download complete");
  await goBack();
  await pressButton("Saved Data");
});

test("Saved Data shows the newest record's temperature", async () => {
  expect(await screen.findByText(/^.7\.5\s°C$/)).toBeOnTheScreen();
});

test("Saved Data says when the newest record was beyond a limit", async () => {
  expect(await screen.findByText("Was too warm")).toBeOnTheScreen();
});

test("Saved Data gives the time of the last download", async () => {
  expect(await screen.findByText(/^Last download · /)).toBeOnTheScreen();
});

test("Saved Data does not call the removal of a sensor a download", async () => {
  const { places, logbook } = getFacade();
  const [{ id: placeId, sensorId }] = places.current.getValue();
  const from = getCurrentTime() - 300;

  await act(() =>
    logbook.applyChange(
      { type: "removal", placeId, sensorId, from, destination: "standby" },
      { reason: "Flat battery" },
    ),
  );

  expect(screen.getByText(/^No sensor/)).toBeOnTheScreen();
  // The one that remains is that of the standby place.
  expect(screen.getAllByText(/^Last download/)).toHaveLength(1);
});

describe("a place", () => {
  beforeEach(() => pressButton("Place and logbook: Freezer A"));

  test("shows its sensor's present temperature", async () => {
    expect(await screen.findByText(/^.18\.0\s°C$/)).toBeOnTheScreen();
  });

  test("says only of the present reading that it is in range", async () => {
    expect(await screen.findByText("In range now")).toBeOnTheScreen();
  });

  test("shows its newest record once that reading is old", async () => {
    await advanceTimers(70_000);
    expect(await screen.findByText(/^.7\.5\s°C$/)).toBeOnTheScreen();
  });

  test("leads from an empty logbook filter back to all entries", async () => {
    await pressControl("radio", "Notes");
    await pressButton("Show all");
    expect(
      await screen.findByText(/^High temperature limit/),
    ).toBeOnTheScreen();
  });
});
