import { fireEvent, screen } from "@testing-library/react-native";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTimers,
  goBack,
  pressButton,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { countTap, openDelayedSqlite } from "@/tests/support/phone/tapCounter";
import { getCurrentTime } from "@/utils/time/timeSpan";

const MAX_COMMIT_COUNT = 3;
/** The round reads its first sensor within the counted time, and shows each step. */
const HIGHER_COMMIT_COUNTS = { "Start a round": 4 };

const countsByTap = {};

async function recordTap(tap, label) {
  countsByTap[tap] = await countTap(label);
}

function printRenderCounts() {
  for (const [tap, { renderCounts }] of Object.entries(countsByTap))
    process.stdout.write(`${tap}: ${renderCounts.join(" + ")}\n`);
}

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function recordChartTaps() {
  await recordTap("Open a chart", "Charts");
  await recordTap("Change the range", "7 d");
  await recordTap("Zoom a chart", "Zoom in");
  await recordTap("Reset the zoom", "Reset zoom");
  await recordTap("Open Export", "Export");
  await goBack();
  await recordTap("Open Excursions", "Show all excursions");
  await recordTap("Open a note", "Add note");
  enterText("Action taken", "Door closed");
  enterText("Initials", "QA");
  await recordTap("Save a note", "Save");
  await goBack();
  await goBack();
}

async function recordPlaceTaps() {
  await recordTap("Open Saved Data", "Saved Data");
  await recordTap("Open Import", "Import a file");
  await goBack();
  await recordTap("Open a place", "Place and logbook: Freezer A");
  await recordTap("Open a logbook form", "Not in use");
  await recordTap("Preview a change", "Continue");
  enterText(/^Reason/, "Cleaning");
  await recordTap("Save a change", "Save");
}

async function recordRoundTaps() {
  await recordTap("Open Round", "Round");
  await recordTap("Open Add sensors", "Add sensors");
  await recordTap("Tick a sensor", "Lab 2");
  enterText("Password", TEST_PASSWORD);
  await recordTap("Add a sensor", "Add");
  await recordTap("Start a round", "Start round");
  await advanceTimers(20_000);
  await recordTap("Open Sign check", "Sign check");
  await recordTap("Sign a check", "Sign without notes");
  await goBack();
}

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date("2026-06-20T10:30:00") });
  await renderApp({
    sql: openDelayedSqlite(),
    freezer: { log: buildLog(600, getCurrentTime(), 1800) },
  });
  await recordTap("Open Details", /^Freezer A/);
  enterText("Password", TEST_PASSWORD);
  await pressButton("Connect");
  await pressButton("Download all");
  await screen.findByText("Download complete");
  await recordChartTaps();
  await goBack();
  await recordTap("Open Settings", "Settings");
  await goBack();
  await recordRoundTaps();
  await recordPlaceTaps();
  if (process.env.PRINT_RENDERS) printRenderCounts();
});

test("every tap is counted", () => {
  expect(
    Object.keys(countsByTap).filter(
      (tap) => countsByTap[tap].renderCounts.length === 0,
    ),
  ).toEqual([]);
});

test("no tap exceeds its number of commits", () => {
  const excessiveTaps = Object.entries(countsByTap).filter(
    ([tap, { renderCounts }]) =>
      renderCounts.length > (HIGHER_COMMIT_COUNTS[tap] ?? MAX_COMMIT_COUNT),
  );
  expect(excessiveTaps).toEqual([]);
});

test("no tap, advert or clock tick renders a covered screen", () => {
  const coveredRenders = Object.entries(countsByTap).flatMap(
    ([tap, { coveredNames }]) => coveredNames.map((name) => `${tap}: ${name}`),
  );
  expect(coveredRenders).toEqual([]);
});
