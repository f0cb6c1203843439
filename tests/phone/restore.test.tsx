import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackupMerger } from "@/service/backup/BackupMerger";
import {
  advanceTimers,
  createBackup,
  downloadFreezer,
  getFacade,
  goBack,
  pressButton,
  renderApp,
  restoreBackup,
} from "@/tests/support/phone/phoneApp";

let files;

beforeEach(async () => {
  ({ files } = await renderApp());
  await downloadFreezer();
  await goBack();
});

test.each([
  ["Chart", ["Saved Data", "Charts"]],
  ["Round", ["Round"]],
])("%s warns that a restore is unfinished", async (_screenName, path) => {
  jest
    .spyOn(BackupMerger.prototype, "mergeItem")
    .mockRejectedValue(new Error("Injected merge error"));
  await pressButton("Settings");
  await restoreBackup(files, await createBackup(files));
  await goBack();

  for (const name of path) await pressButton(name);

  expect(screen.getByText(/^A restore is unfinished/)).toBeOnTheScreen();
});

describe("limits that change under an open form", () => {
  const getPlace = () => getFacade().places.current.getValue()[0];

  beforeEach(async () => {
    await pressButton("Saved Data");
    await pressButton("Place and logbook: Freezer A");
    await pressButton("Limits");
    fireEvent.changeText(screen.getByDisplayValue("-10.0"), "-12");
    const { id: placeId, limits, delays } = getPlace();
    await act(() =>
      getFacade().logbook.applyChange({
        type: "limits",
        placeId,
        limits: { ...limits, temperatureHigh: -1500, humidityHigh: 8000 },
        delays: { ...delays, humidityHigh: 600 },
      }),
    );
    await pressButton("Save");
    await advanceTimers(500);
  });

  test("are kept where the user typed nothing", () => {
    expect(getPlace()).toMatchObject({
      limits: { humidityHigh: 8000 },
      delays: { humidityHigh: 600 },
    });
  });

  test("do not replace what the user typed", () => {
    expect(getPlace().limits.temperatureHigh).toBe(-1200);
  });
});
