import { fireEvent, screen } from "@testing-library/react-native";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import {
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { START_TIME } from "@/tests/support/virtualTime";

const UNMEASURED_TEXT = "Humidity: not measured, so not judged.";

async function runRound({ humidity, humHigh }) {
  await renderApp({
    freezer: {
      temperatureC: -20,
      humidity,
      alarms: { tempHighC: -10, humHigh },
      log: [660, 60].map((ageS) => [START_TIME - ageS, -20, humidity]),
    },
  });
  await pressButton("Round");
  await pressButton("Add sensors");
  await pressControl("checkbox", "Freezer A");
  fireEvent.changeText(screen.getByLabelText(/^Password/), TEST_PASSWORD);
  await pressButton("Add");
  await pressButton("Start round");
  await screen.findByText("In range");
}

test("a card says that it did not judge a humidity limit", async () => {
  await runRound({ humidity: null, humHigh: 65 });
  expect(screen.getByText(UNMEASURED_TEXT)).toBeOnTheScreen();
});

test.each([
  ["is measured", { humidity: 50, humHigh: 65 }],
  ["has no limit", { humidity: null, humHigh: null }],
])("a card has no warning when humidity %s", async (_description, sensor) => {
  await runRound(sensor);
  expect(screen.queryByText(UNMEASURED_TEXT)).toBeNull();
});
