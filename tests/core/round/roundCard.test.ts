import { describeEntryStatus } from "@/components/round/entryAppearance";
import { createAppStore } from "@/store/appStore";
import { selectRound } from "@/store/roundSelectors";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  GOVEE_ADVERT,
  launchRound,
  runRound,
} from "@/tests/support/core/roundFixtures";
import { createLocalization } from "@/tests/support/localization";
import { describePlaceLimits } from "@/utils/format/limitText";
import { listAlarmLines, summarizeIssues } from "@/utils/format/roundText";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const localization = createLocalization();

/** Unlike the service's round, the screen's includes live alerts. */
function listEntries({ facade }) {
  const state = createAppStore(facade).getState();
  return selectRound(state, undefined, getCurrentTime()).entries;
}

function describeFirstLimits(app) {
  return describePlaceLimits(listEntries(app)[0].place, localization);
}

describe("a place without limits", () => {
  test("calls them unknown until its sensor's own have been read", async () => {
    expect(describeFirstLimits(await launchRound([buildFridge()]))).toBe(
      "Limits unknown",
    );
  });

  test("has none once its sensor is known to hold none", async () => {
    expect(describeFirstLimits(await runRound([{}]))).toBe("No limits");
  });

  test("has none when its sensor cannot hold any", async () => {
    expect(describeFirstLimits(await launchRound([], [GOVEE_ADVERT]))).toBe(
      "No limits",
    );
  });
});

describe("a sensor that flags an alarm before its first read", () => {
  let entries;
  beforeEach(async () => {
    entries = listEntries(
      await launchRound([
        buildFridge([5], { name: "Antibiotics" }),
        buildFridge([5], { name: "Vaccines", temperatureC: 11 }),
      ]),
    );
  });

  test("stands first", () => {
    expect(entries.map(({ label }) => label)).toEqual([
      "Vaccines",
      "Antibiotics",
    ]);
  });

  test("shows Alarm, as on the sensor list", () => {
    expect(describeEntryStatus(entries[0], localization)).toMatchObject({
      statusLabel: "Alarm",
      tone: "alarm",
    });
  });
});

describe("the line of a warm excursion", () => {
  async function listLines(temperatureC) {
    const app = await runRound([buildFridge([5, 9, 9, 5], { temperatureC })]);
    return listAlarmLines(listEntries(app)[0], localization);
  }

  test("stands alone on a card that is too warm", async () => {
    expect(await listLines(11)).toEqual(["Above 8.0\u00a0°C for 20 min"]);
  });

  test("names its own status on a card that is too cold", async () => {
    expect(await listLines(0)).toEqual([
      "Was too warm · Above 8.0\u00a0°C for 20 min",
    ]);
  });
});

test("a short freeze has its own line beside a long warm spell", async () => {
  const app = await runRound([buildFridge([5, 9, 9, 9, 5, -1, 5, 9, 5])]);

  expect(listAlarmLines(listEntries(app)[0], localization)).toEqual([
    "Above 8.0\u00a0°C for 30 min",
    "Was too cold · Below 2.0\u00a0°C for 10 min",
  ]);
});

test.each([
  [["Dairy"], "Not read: Dairy · Low battery: Vaccine fridge"],
  [
    ["Dairy", "Dispensary", "Dry Store"],
    "Not read: Dairy, Dispensary, Dry Store · Low battery\u00a0(1)",
  ],
  [
    ["Vaccine Freezer W-12", "Vaccine Freezer W-13"],
    "Not read: Vaccine Freezer W-12 and 1 more · Low battery\u00a0(1)",
  ],
  [
    ["Pharmacy receiving area, walk-in cold room", "Dairy"],
    "Not read\u00a0(2) · Low battery\u00a0(1)",
  ],
])("the summary of the unread places %j is %p", (labels, expected) => {
  const groups = [
    { issue: "Not read", entries: labels.map((label) => ({ label })) },
    { issue: "Low battery", entries: [{ label: "Vaccine fridge" }] },
  ];
  expect(summarizeIssues(groups, localization)).toBe(expected);
});
