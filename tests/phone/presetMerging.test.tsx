import { act, screen } from "@testing-library/react-native";
import { DAY_SECONDS } from "@/constants/time";
import {
  advanceTimers,
  createBackup,
  downloadFreezer,
  getFacade,
  goBack,
  pressButton,
  pressControl,
  renderApp,
  restoreBackup,
  skipPhoneTime,
} from "@/tests/support/phone/phoneApp";

const FROZEN_FOOD_LIMITS = { temperatureLow: null, temperatureHigh: -1800 };

const getPlace = () => getFacade().places.current.getValue()[0];

function setLowLimit(temperatureLow) {
  return act(() =>
    getFacade().logbook.applyChange({
      type: "limits",
      placeId: getPlace().id,
      limits: { temperatureLow },
    }),
  );
}

async function backUpColleague() {
  const { files } = await renderApp();
  await downloadFreezer();
  await setLowLimit(-1500);
  await goBack();
  await pressButton("Settings");
  const backupText = await createBackup(files);
  screen.unmount();
  await skipPhoneTime(DAY_SECONDS);
  return backupText;
}

async function saveForm() {
  await pressButton(/^Save/);
  await advanceTimers(3000);
}

test.each([
  ["Alarms", [/^Alarms/]],
  ["Limits", [/^Place and logbook/, "Limits"]],
])(
  "a preset picked in %s does not merge with a colleague's earlier low limit",
  async (_formName, path) => {
    const backupText = await backUpColleague();
    const { files } = await renderApp();
    await downloadFreezer();
    for (const name of path) await pressButton(name);
    await pressControl("radio", /^Frozen food/);
    await saveForm();

    for (let depth = path.length; depth > 0; depth--) await goBack();
    await pressButton("Settings");
    await restoreBackup(files, backupText);

    expect(getPlace().limits).toMatchObject(FROZEN_FOOD_LIMITS);
  },
);

test("a low limit that arrives under an open form leaves a picked preset whole", async () => {
  await renderApp();
  await downloadFreezer();
  await pressButton(/^Alarms/);
  await pressControl("radio", /^Frozen food/);

  await setLowLimit(-2500);
  await saveForm();

  expect(getPlace().limits).toMatchObject(FROZEN_FOOD_LIMITS);
});
