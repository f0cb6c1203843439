import { fireEvent, screen } from "@testing-library/react-native";
import * as viewReader from "@/service/placeHistory/historyView";
import * as placeDescriber from "@/service/places/describePlace";
import * as verdictReader from "@/service/verdict/readVerdict";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTimers,
  connectFreezer,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { recordCommits } from "@/tests/support/phone/renderCounter";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** The log has two excursions. */
async function openChart() {
  await renderApp({ freezer: { log: buildLog(300, getCurrentTime(), 1800) } });
  await connectFreezer();
  await pressButton("Download all");
  await screen.findByText("Download complete");
  await pressButton("Charts");
  await advanceTimers(100);
}

function listShownStatuses() {
  return [
    "Out of range",
    "Being worked out",
    "Working out excursions and verdict",
  ].filter((text) => screen.queryByText(text));
}

async function noteFirstExcursion() {
  fireEvent.press(screen.getAllByText("Add note")[0]);
  fireEvent.changeText(screen.getByLabelText("Action taken"), "Door closed");
  fireEvent.changeText(screen.getByLabelText("Initials"), "QA");
  await pressButton("Save");
  await advanceTimers(500);
}

test("the legend names the red shading", async () => {
  await openChart();

  expect(screen.getByText("Excursion")).toBeOnTheScreen();
});

test("another range's verdict is not shown while the new one is read", async () => {
  await openChart();
  const statusesBefore = listShownStatuses();
  jest
    .spyOn(verdictReader, "readVerdict")
    .mockReturnValue(new Promise(() => undefined));
  await pressControl("radio", "24 h");
  await advanceTimers(100);
  expect([statusesBefore, listShownStatuses()]).toEqual([
    ["Out of range"],
    ["Being worked out"],
  ]);
});

test("a preset range is drawn without waiting for the database", async () => {
  const getSummary = () =>
    screen.getByRole("img", { name: /^Temperature/ }).props["aria-label"];
  await openChart();
  const summaryBefore = getSummary();
  jest
    .spyOn(viewReader, "readHistoryView")
    .mockReturnValue(new Promise(() => undefined));
  await pressControl("radio", "24 h");
  expect(getSummary()).not.toBe(summaryBefore);
});

test("progress replaces the verdict while the excursions are worked out", async () => {
  const { describePlace } = placeDescriber;
  jest.spyOn(placeDescriber, "describePlace").mockImplementation((...args) => {
    const place = describePlace(...args);
    return place && { ...place, refreshProgress: 0.4 };
  });
  await openChart();
  expect(listShownStatuses()).toEqual(["Working out excursions and verdict"]);
});

describe("a chart under the excursion list", () => {
  beforeEach(async () => {
    await openChart();
    await pressButton("Show all excursions");
    await advanceTimers(100);
  });

  test("does not render when a note is saved", async () => {
    const commits = await recordCommits(noteFirstExcursion);
    const renderedNames = new Set(commits.flat().map(({ name }) => name));
    expect(
      [
        "PlaceChart",
        "HistoryContent",
        "SpanDetails",
        "ExcursionsContent",
      ].filter((name) => renderedNames.has(name)),
    ).toEqual(["ExcursionsContent"]);
  });

  test("shows that note when it is uncovered", async () => {
    await noteFirstExcursion();
    fireEvent.press(screen.getAllByText(/^Above/)[0]);
    await advanceTimers(500);
    // `act` holds back the deferred render that starts the verdict's query.
    await screen.findByText("Out of range");
    expect(
      ["Verdict", "Door closed"].filter((text) => screen.queryByText(text)),
    ).toEqual(["Verdict", "Door closed"]);
  });
});
