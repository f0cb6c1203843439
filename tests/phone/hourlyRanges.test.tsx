import { act, screen } from "@testing-library/react-native";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  advanceTimers,
  getFacade,
  pressButton,
  pressControl,
  renderApp,
  skipPhoneTime,
} from "@/tests/support/phone/phoneApp";
import { START_TIME } from "@/tests/support/virtualTime";

const LAST_HOUR_START = START_TIME - HOUR_SECONDS;

async function changePlace(change) {
  const { logbook, places } = getFacade();
  const [{ id: placeId }] = places.current.getValue();
  await act(() =>
    logbook.applyChange({ placeId, ...change }, { reason: "Test" }),
  );
  await advanceTimers(1000);
}

/** Reads a Xiaomi whose last hour reached 12 °C, against a limit of 8 °C. */
async function runRound() {
  await renderApp({
    freezer: {
      family: "xiaomi",
      model: "LYWSD02",
      logIntervalS: HOUR_SECONDS,
      log: [
        [LAST_HOUR_START, 4, 50, 5, 50],
        [START_TIME, 4, 50, 12, 50],
      ],
    },
  });
  await pressButton("Round");
  await pressButton("Add sensors");
  await pressControl("checkbox", "Freezer A");
  await pressButton("Add");
  await changePlace({ type: "limits", limits: { temperatureHigh: 800 } });
  await pressButton("Start round");
  await screen.findByText("Was too warm");
}

async function runNextDaysRound() {
  await skipPhoneTime(DAY_SECONDS);
  await pressButton("Start round");
  await screen.findByText("1 of 1 read");
  await advanceTimers(1000);
}

test("a card does not repeat the warm hour that yesterday's check showed", async () => {
  await runRound();
  const { round } = getFacade();
  await act(() => round.signCheck(round.getRound(), "AB"));
  await runNextDaysRound();
  expect(screen.getByText("In range")).toBeOnTheScreen();
});

test("a card is incomplete when only the start of a warm hour was not in use", async () => {
  await runRound();
  await changePlace({
    type: "notInUse",
    from: LAST_HOUR_START,
    to: LAST_HOUR_START + 300,
  });
  await runNextDaysRound();
  expect(screen.getByText("Incomplete")).toBeOnTheScreen();
});
