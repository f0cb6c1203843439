import { act, fireEvent, screen } from "@testing-library/react-native";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { buildLogFromTemperatures } from "@/tests/support/logs";
import {
  advanceTimers,
  getFacade,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { getCurrentTime } from "@/utils/time/timeSpan";

const ALL_IN_RANGE_TEXT = "Every place stayed in range.";

async function runRound(temperatures, presentTemperatureC = -20) {
  await renderApp({
    freezer: {
      temperatureC: presentTemperatureC,
      logIntervalS: 600,
      log: buildLogFromTemperatures(temperatures, getCurrentTime() - 60, 600),
    },
  });
  await pressButton("Round");
  await pressButton("Add sensors");
  await pressControl("checkbox", "Freezer A");
  fireEvent.changeText(screen.getByLabelText(/^Password/), TEST_PASSWORD);
  await pressButton("Add");
  await pressButton("Start round");
  await screen.findByText("1 of 1 read");
  await advanceTimers(1000);
}

test("a round without excursions says that every place stayed in range", async () => {
  await runRound([-20, -20, -20]);
  expect(screen.getByText(ALL_IN_RANGE_TEXT)).toBeOnTheScreen();
});

test("a round with an excursion does not say so", async () => {
  await runRound([-20, -5, -20]);
  expect(screen.queryByText(ALL_IN_RANGE_TEXT)).toBeNull();
});

test("a round with no place in use does not say so", async () => {
  await runRound([-20, -20, -20]);
  const { logbook, places } = getFacade();
  const [{ id: placeId }] = places.current.getValue();

  await act(() =>
    logbook.applyChange(
      { type: "notInUse", placeId, from: getCurrentTime(), to: null },
      { reason: "Empty" },
    ),
  );
  await advanceTimers(1000);

  expect(screen.queryByText(ALL_IN_RANGE_TEXT)).toBeNull();
});

describe("a card whose sensor sends its log but no temperature", () => {
  beforeEach(() => runRound([-20, -20, -20], null));

  test("states the fault once", () => {
    expect(screen.getAllByText(/no readable/)).toHaveLength(1);
  });

  test("says where lowest and highest come from", () => {
    expect(screen.getByText(/come from its log/)).toBeOnTheScreen();
  });
});
