import { act, fireEvent, screen } from "@testing-library/react-native";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { launchApp } from "@/tests/support/core/testApp";
import {
  advanceTimers,
  connectFreezer,
  getFacade,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";

let simulation;

beforeEach(async () => {
  ({ simulation } = await renderApp());
  await connectFreezer();
});

const getConfig = () => getFacade().session.state.getValue().config;

/** The link drops, a second phone writes `settings`, and the open form reconnects. */
async function writeFromOtherPhone(settings) {
  await act(async () => simulation.sensors[0].interruptPower());
  await advanceTimers(3000);

  const { core } = await launchApp(undefined, { simulation });
  core.scanner.startScan();
  await advanceTimers(1000);
  const visit = core.session
    .connectSensor(core.nearby.findSensor("first"), { password: TEST_PASSWORD })
    .then(() => core.connections.writeSettings("first", settings))
    .then(core.dispose);
  await advanceTimers(3000);
  await visit;

  await pressButton("Connect");
  await advanceTimers(1000);
}

test("saving an interval keeps the power that another phone set meanwhile", async () => {
  await pressButton(/^Radio/);
  await pressControl("radio", /^5000/);
  await writeFromOtherPhone({ radio: { intervalMs: 250, txPowerDbm: -20 } });

  await pressButton("Save");
  await screen.findByText("Radio settings saved");

  expect(getConfig().radio).toEqual({ intervalMs: 5000, txPowerDbm: -20 });
});

test("saving a limit keeps the low-battery alarm that another phone set meanwhile", async () => {
  await pressButton(/^Alarms/);
  fireEvent.changeText(screen.getByDisplayValue("-10.0"), "-12");
  await writeFromOtherPhone({
    alarms: { ...getConfig().alarms, lowBatteryEnabled: false },
  });

  await pressButton("Save");
  await advanceTimers(1000);

  expect(getConfig().alarms).toMatchObject({
    temperatureHigh: -1200,
    lowBatteryEnabled: false,
  });
});
