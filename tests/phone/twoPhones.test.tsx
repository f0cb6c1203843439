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

/** One phone downloads the freezer. A week later another does, and restores the first one's backup. */
async function restoreOnSecondPhone(freezer = {}) {
  const firstPhone = await renderApp();
  await downloadFreezer();
  await goBack();
  await pressButton("Settings");
  const backupText = await createBackup(firstPhone.files);
  screen.unmount();
  await skipPhoneTime(7 * DAY_SECONDS);

  const secondPhone = await renderApp({ freezer });
  await downloadFreezer();
  await goBack();
  await pressButton("Settings");
  await restoreBackup(secondPhone.files, backupText);
}

describe("of a limit that both phones read from the sensor", () => {
  beforeEach(async () => {
    await restoreOnSecondPhone();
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
  await restoreOnSecondPhone();

  await goBack();
  await pressButton("Settings");

  expect(screen.queryByText("Restore complete")).toBeNull();
});

test("a double tap on Review matches joins no histories", async () => {
  await restoreOnSecondPhone({ id: "id on the second phone" });

  await pressButton("Review matches");

  expect(
    screen.getByRole("button", { name: "They are the same" }),
  ).toBeDisabled();
});
