import { ALL_TIME } from "@/constants/time";
import { buildOutline } from "@/service/dating/outline";
import {
  readTimeEvidence,
  summarizeSegments,
} from "@/service/log/timeEvidence";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { readPlaceState } from "@/service/logbook/logbookStore";
import { readUncertainSpans } from "@/service/placeHistory/placeEvidence";
import { buildFlatLog } from "@/tests/support/core/logDescriptions";
import {
  buildStamps,
  storeDatedLogs,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { getOwnPlaceId } from "@/utils/place/placeId";

const T = START_TIME;

/** Segment `index` covers the 100 s from `T + 100 * index`. */
function buildSegments(descriptions) {
  return descriptions.map(({ shift = 0, ...fields }, index) => {
    const from = T + 100 * index;
    return {
      state: "dated",
      numbering: "index",
      rangeSeconds: 0,
      span: { from, to: from + 99 },
      firstStamp: from - shift,
      outline: buildOutline([0, 99]),
      recordCount: 2,
      doubt: null,
      ...fields,
    };
  });
}

const markUncertain = (cause, seconds = null) => ({
  doubt: { cause, seconds },
});
const listBounds = (spans) =>
  spans.map(({ from, to }) => `${from - T}-${to - T}`);

describe("uncertain segments", () => {
  const CHANGED = markUncertain("clockChanged");
  const STOPPED = markUncertain("flatBattery");

  test.each([
    [
      "are joined if they have one cause",
      [STOPPED, CHANGED, CHANGED],
      ["0-99", "100-299"],
    ],
    [
      "are not joined across a verified one",
      [CHANGED, {}, CHANGED],
      ["0-99", "200-299"],
    ],
    ["do not include those set aside", [{ ...CHANGED, state: "setAside" }], []],
    [
      "include a duplicate that contradicts its originals",
      [{ ...markUncertain("clocksDisagree", 40), state: "duplicate" }, STOPPED],
      ["0-99", "100-199"],
    ],
  ])("%s", (_rule, descriptions, expected) => {
    expect(
      listBounds(summarizeSegments(buildSegments(descriptions)).uncertainSpans),
    ).toEqual(expected);
  });

  test.each([
    [400, 900, 900],
    [900, 400, 900],
    [400, null, null],
    [null, 400, null],
  ])(
    "by %p and %p s are together uncertain by %p s",
    (first, second, seconds) => {
      const segments = buildSegments([
        markUncertain("clockChanged", first),
        markUncertain("clockChanged", second),
      ]);
      expect(summarizeSegments(segments)).toMatchObject({
        uncertainSpans: [{ recordCount: 4, doubt: { seconds } }],
        setAsideSpans: [],
      });
    },
  );
});

test.each([
  ["setAside", { from: T + 100, to: T + 199 }, ["0-99", "100-199"]],
  ["setAside", { from: T + 50, to: T + 199 }, ["0-199"]],
  ["pending", { from: T - 50, to: T + 199 }, ["-50-199"]],
  ["duplicate", { from: T + 100, to: T + 199 }, ["0-99"]],
])(
  "after a segment that is set aside, a %s one in %j leaves the spans %j",
  (state, span, expected) => {
    const conflict = markUncertain("conflict");
    const segments = buildSegments([
      { ...conflict, state: "setAside" },
      { ...conflict, state, span },
    ]);
    expect(listBounds(summarizeSegments(segments).setAsideSpans)).toEqual(
      expected,
    );
  },
);

describe("corrections", () => {
  test.each([
    [
      "join shifts within five minutes of each other",
      [{ shift: 1000 }, { shift: 1300 }],
      ["0-199"],
    ],
    [
      "keep other shifts apart",
      [{ shift: 1000 }, { shift: 1301 }],
      ["0-99", "100-199"],
    ],
    [
      "end at a segment without a shift",
      [{ shift: 1000 }, {}, { shift: 1000 }],
      ["0-99", "200-299"],
    ],
    [
      "leave out uncertain segments",
      [{ shift: 1000, ...markUncertain("clockChanged") }],
      [],
    ],
    [
      "leave out a log without a clock",
      [{ shift: 1000, numbering: "seconds" }],
      [],
    ],
    [
      "leave out the move of a range to its start",
      [{ shift: -3600, rangeSeconds: 3600 }],
      [],
    ],
  ])("%s", (_rule, descriptions, expected) => {
    expect(
      listBounds(summarizeSegments(buildSegments(descriptions)).corrections),
    ).toEqual(expected);
  });

  test.each([
    [1000, false],
    [T - 600, true],
  ])("of %p s follow a restart: %p", (shift, isRestart) => {
    expect(summarizeSegments(buildSegments([{ shift }])).corrections).toEqual([
      { from: T, to: T + 99, clockShift: shift, isRestart },
    ]);
  });

  test.each([
    [1000, false],
    [T - 600, true],
  ])(
    "that version 1 made by %p s are cut to the period, and follow a restart: %p",
    async (clockShift, isRestart) => {
      const { sql, sensorId } = await storeLogs();
      const records = [T, T + 600].map((time) => ({
        ...convertRowToRecord([time, 5, null]),
        clockShift,
      }));
      await mergeUnnumberedRecords(sql, sensorId, records);
      const period = { from: T + 100, to: T + 200 };
      expect(
        (await readTimeEvidence(sql, sensorId, period)).corrections,
      ).toEqual([{ ...period, clockShift, isRestart }]);
    },
  );
});

test("a place's chart marks uncertain records that were not shifted", async () => {
  const { sql, sensorId } = await storeDatedLogs(
    buildFlatLog(0, 5, { reading: { hasFailedCheck: true } }),
  );
  const state = await readPlaceState(sql, getOwnPlaceId(sensorId));
  expect(await readUncertainSpans(sql, state, ALL_TIME)).toMatchObject([
    { from: T, to: T + 2400, doubt: { cause: "failedCheck" } },
  ]);
});

test("a record that dating sets aside lies between its neighbours", async () => {
  const { sql, sensorId } = await storeDatedLogs({
    stamps: buildStamps(0, 5).with(2, 0),
  });
  expect(
    (await readTimeEvidence(sql, sensorId, ALL_TIME)).setAsideSpans,
  ).toMatchObject([{ from: T + 601, to: T + 1799, recordCount: 1 }]);
});
