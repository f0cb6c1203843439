import { act, screen } from "@testing-library/react-native";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { buildLogFromTemperatures } from "@/tests/support/logs";
import {
  advanceTimers,
  downloadFreezer,
  getFacade,
  pressButton,
  pressControl,
  renderApp,
  skipPhoneTime,
} from "@/tests/support/phone/phoneApp";
import { START_TIME } from "@/tests/support/virtualTime";
import { getLocalDaySpan } from "@/utils/time/timeSpan";

const NOON = getLocalDaySpan(START_TIME).from + 12 * HOUR_SECONDS;

/** The innermost match is the platform's own input. */
function getEndInput() {
  return screen.UNSAFE_root.findAll(({ props }) => props.label === "To").at(-1)
    .props;
}

function pickEndTime(time) {
  return act(async () => getEndInput().onChange(new Date(time * 1000)));
}

function changeLimitAtNoon() {
  const { places, logbook } = getFacade();
  const [{ id: placeId, limits, delays }] = places.current.getValue();
  return act(() =>
    logbook.applyChange(
      {
        type: "limits",
        placeId,
        limits: { ...limits, temperatureHigh: -1500 },
        delays,
        from: NOON,
      },
      { reason: "New stock" },
    ),
  );
}

async function readShownVerdict() {
  // The view and the verdict load in turn, and `act` holds back the render between them.
  await advanceTimers(500);
  await advanceTimers(500);
  return ["In range", "Incomplete"].find((text) => screen.queryByText(text));
}

/** Hourly records, all in range. */
beforeEach(async () => {
  jest.setSystemTime(NOON * 1000);
  const temperatures = Array(50).fill(-18);
  const log = buildLogFromTemperatures(temperatures, NOON - 600, HOUR_SECONDS);
  await renderApp({ freezer: { log } });
  await downloadFreezer();
});

describe("an open chart", () => {
  beforeEach(async () => {
    await pressButton("Charts");
    await screen.findByText("In range");
  });

  test("is not in range once the clock is set back before a change", async () => {
    await changeLimitAtNoon();
    const verdictAtNoon = await readShownVerdict();

    await skipPhoneTime(-DAY_SECONDS);

    expect([verdictAtNoon, await readShownVerdict()]).toEqual([
      "In range",
      "Incomplete",
    ]);
  });

  test("judges its chosen dates as their time passes", async () => {
    await pressControl("radio", "Dates");
    await pickEndTime(NOON + 8 * HOUR_SECONDS);
    const verdictAtNoon = await readShownVerdict();

    await skipPhoneTime(6 * HOUR_SECONDS);

    expect([verdictAtNoon, await readShownVerdict()]).toEqual([
      "In range",
      "Incomplete",
    ]);
  });

  test("accepts the new day's date after midnight", async () => {
    await pressControl("radio", "Dates");
    await skipPhoneTime(14 * HOUR_SECONDS);

    await pickEndTime(NOON + 13 * HOUR_SECONDS);

    expect(getEndInput().value.toTimeString()).toMatch(/^01:00/);
  });
});

describe("Export's count of the last 24 hours", () => {
  beforeEach(async () => {
    await pressButton("Export");
    await pressControl("radio", "24 h");
    await screen.findByText("24 records");
  });

  test("follows a clock that is set back", async () => {
    await skipPhoneTime(-40 * HOUR_SECONDS);
    await advanceTimers(500);

    expect(screen.getByText(/^\d+ records$/)).toHaveTextContent("10 records");
  });

  test("stays while the next minute's is read", async () => {
    jest
      .spyOn(getFacade().csv, "previewExport")
      .mockReturnValue(new Promise(() => undefined));

    await skipPhoneTime(MINUTE_SECONDS);

    expect(screen.queryByText("24 records")).toBeOnTheScreen();
  });
});
