import { screen } from "@testing-library/react-native";
import { DAY_SECONDS } from "@/constants/time";
import {
  createBackup,
  downloadFreezer,
  goBack,
  pressButton,
  renderApp,
  restoreBackup,
  skipPhoneTime,
} from "@/tests/support/phone/phoneApp";

/** Downloads the freezer, and resolves a week later to that phone's backup. */
async function backUpFirstPhone(freezer = {}) {
  const { files } = await renderApp({ freezer });
  await downloadFreezer();
  await goBack();
  await pressButton("Settings");
  const backupText = await createBackup(files);
  screen.unmount();
  await skipPhoneTime(7 * DAY_SECONDS);
  return backupText;
}

describe("of a limit that both phones read from the sensor", () => {
  beforeEach(async () => {
    const backupText = await backUpFirstPhone();
    const { files } = await renderApp();
    await downloadFreezer();
    await goBack();
    await pressButton("Settings");
    await restoreBackup(files, backupText);
    await goBack();
    await pressButton("Saved Data");
    await pressButton("Place and logbook: Freezer A");
    await screen.findAllByText(/^High temperature limit/);
  });

  test("the later entry says that it has no effect", () => {
    expect(
      screen
        .getAllByText(/^(No effect|Also applies)/)
        .map(({ props }) => props.children),
    ).toEqual([
      "No effect: limits had been set before",
      "Also applies to earlier records",
    ]);
  });

  test("only one entry can be withdrawn", () => {
    expect(screen.getAllByText("Withdraw")).toHaveLength(1);
  });
});

test("Settings does not repeat a restore's outcome on the next visit", async () => {
  const backupText = await backUpFirstPhone();
  const { files } = await renderApp();
  await pressButton("Settings");
  await restoreBackup(files, backupText);

  await goBack();
  await pressButton("Settings");

  expect(screen.queryByText(/^Restore (complete|stopped)$/)).toBeNull();
});

test("a double tap on Review matches joins no histories", async () => {
  // Each iPhone gives a sensor an id of its own.
  const backupText = await backUpFirstPhone({
    id: "7B1E52C8-884F-4D0A-9C3B-52C8884F0A01",
  });
  const { files } = await renderApp();
  await pressButton("Settings");
  await restoreBackup(files, backupText);

  await pressButton("Review matches");

  expect(
    screen.getByRole("button", { name: "They are the same" }),
  ).toBeDisabled();
});
