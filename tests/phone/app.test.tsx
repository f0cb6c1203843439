import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, RefreshControl } from "react-native";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import * as sensorCardHook from "@/hooks/sensor/useSensorCard";
import { openStorage } from "@/service/storageContext";
import {
  advanceTimers,
  connectFreezer,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { START_TIME } from "@/tests/support/virtualTime";

test("pulling down removes stale sensors and scans again", async () => {
  const { simulation } = await renderApp();
  simulation.sensors[1].setPower(false);
  await advanceTimers(62_000);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTimers(500);
  expect(
    ["Scanning…", "Freezer A", "Lab 2"].filter((text) =>
      screen.queryByText(text),
    ),
  ).toEqual(["Scanning…", "Freezer A"]);
});

test("only a card whose reading changed renders again", async () => {
  const { simulation } = await renderApp();
  const cardHookSpy = jest.spyOn(sensorCardHook, "useSensorCard");
  simulation.sensors[1].spec.temperatureC = 30;
  await advanceTimers(3000);
  expect(cardHookSpy.mock.calls).toEqual([["second"]]);
});

test("cards of one name show the ends of their ids", async () => {
  await renderApp({ freezer: { id: "C1:00:00:00:0A:01", name: "Lab 2" } });

  expect(screen.getByText(/^0A01 · Reference/)).toBeOnTheScreen();
});

describe("Skip the rest", () => {
  beforeEach(async () => {
    const sql = openNodeSqlite();
    const { restoreTracker } = await openStorage(sql);
    for (const createdAt of [START_TIME, START_TIME - 60])
      await restoreTracker.markRestoreStarted({ createdAt }, []);
    await renderApp({ sql });
    await pressButton("Settings");
    await pressButton("Skip the rest");
  });

  test("keeps the warning unless it is confirmed", async () => {
    await pressButton("Cancel");
    await advanceTimers(500);

    expect(screen.getByText(/backup of .*2027, (19|7):50/)).toBeOnTheScreen();
  });

  test("applies only to the restore that it names", async () => {
    await pressButton("Skip");

    expect(
      await screen.findByText(/backup of .*2027, (19|7):49/),
    ).toBeOnTheScreen();
  });
});

test("the native components run from the list to a shared CSV", async () => {
  const { files } = await renderApp();
  await connectFreezer();
  await pressButton("Download all");
  await screen.findByText("Download complete");
  await pressButton("Charts");
  await screen.findByText("Excursions (1)");
  await pressButton("Export");
  await pressControl("radio", "Dates");
  await pressButton("Share CSV");
  await advanceTimers(500);
  expect(files.sharedFiles[0].text.trimEnd().split("\n")).toHaveLength(51);
});

describe("a screen reader", () => {
  const { announceForAccessibility } = AccessibilityInfo;
  beforeEach(async () => {
    await renderApp();
    announceForAccessibility.mockClear();
  });

  test("is told that a card's reading is old", async () => {
    await advanceTimers(80_000);

    expect(screen.getByHintText("Old reading")).toHaveAccessibleName(/^Lab 2/);
  });

  test("announces an error", async () => {
    await connectFreezer("incorrect");
    await screen.findByText("Wrong password");
    expect(announceForAccessibility.mock.calls).toEqual([["Wrong password"]]);
  });

  test("announces a download's progress and result", async () => {
    await connectFreezer();
    await pressButton("Download all");
    await screen.findByText("Download complete");
    const messages = announceForAccessibility.mock.calls.flat();
    expect(messages.at(0)).toBe("Loading");
    expect(messages.at(-1)).toMatch(/^Download complete 50 records added/);
  });
});

test("a database from a newer version shows the reason", async () => {
  const sql = openNodeSqlite();
  await sql.executeScript("PRAGMA user_version = 99");
  await renderApp({ sql });
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test("a rendering error shows the error screen", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.spyOn(sensorCardHook, "useSensorCard").mockImplementation(() => {
    throw new Error("Injected rendering error");
  });
  await renderApp();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});
