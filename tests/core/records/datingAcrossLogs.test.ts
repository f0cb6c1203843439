import { DAY_SECONDS } from "@/constants/time";
import { dateSensorLogs } from "@/service/dating/dateSensorLogs";
import { resolveOverlaps } from "@/service/dating/resolveOverlaps";
import {
  buildReading,
  buildStamps,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;

describe("runs whose times overlap", () => {
  const DOUBT = { cause: "clockChanged", seconds: 3600 };
  const LATEST_TIME = 1000;

  test.each([
    [
      "rounding is absorbed",
      [
        [100, 200],
        [195, 300],
      ],
      { span: { from: 201, to: 300 }, doubt: null },
    ],
    [
      "a larger overlap is a doubt",
      [
        [100, 200],
        [180, 300],
      ],
      {
        span: { from: 201, to: 300 },
        doubt: { cause: "clocksDisagree", seconds: 21 },
      },
    ],
    [
      "a run that loses over half its time is set aside",
      [
        [100, 200],
        [140, 240],
      ],
      {
        span: { from: 201, to: LATEST_TIME },
        doubt: { cause: "conflict" },
        isSetAside: true,
      },
    ],
    [
      "a run inside another is set aside",
      [
        [100, 200],
        [150, 150],
      ],
      { isSetAside: true },
    ],
    [
      "an uncertain run moves after the one before",
      [
        [100, 200],
        [150, 250, DOUBT],
      ],
      { span: { from: 201, to: 301 }, doubt: DOUBT },
    ],
    [
      "an uncertain run moves before the next",
      [
        [0, 10],
        [100, 200, DOUBT],
        [150, 250],
      ],
      { span: { from: 49, to: 149 } },
    ],
    [
      "an uncertain run is compressed between verified ones",
      [
        [100, 200],
        [150, 250, DOUBT],
        [281, 400],
      ],
      { span: { from: 201, to: 280 }, isSetAside: false },
    ],
    [
      "without room it is set aside between them",
      [
        [100, 200],
        [150, 250, DOUBT],
        [231, 400],
      ],
      { span: { from: 201, to: 230 }, doubt: DOUBT, isSetAside: true },
    ],
    [
      "uncertain runs do not bound one that has no date",
      [
        [100, 200, DOUBT],
        [null, null, DOUBT],
        [300, 400, DOUBT],
        [500, 600],
      ],
      { span: { from: 0, to: 499 }, isSetAside: true },
    ],
  ])("%s", (_rule, runs, expectedSecond) => {
    const estimates = runs.map(([from, to, doubt = null], position) => ({
      first: { position },
      span: from === null ? null : { from, to },
      doubt,
    }));
    expect(resolveOverlaps(estimates, LATEST_TIME)[1]).toMatchObject(
      expectedSecond,
    );
  });
});

describe("the logs of one sensor", () => {
  const FIRST = { stamps: buildStamps(0, 5) };
  const SECOND = { stamps: buildStamps(100, 5) };
  const CLOCKLESS = {
    stamps: buildStamps(-9, 10, -100),
    traits: { numbering: "seconds", powerLoss: "logErased" },
  };
  const WITHOUT_RECORDS = {
    stamps: [],
    reading: { sensorTime: T + DAY_SECONDS, phoneTime: T + 2 * DAY_SECONDS },
  };
  const DISAGREE = "clocksDisagree";

  async function computeRuns(descriptions) {
    const { logs } = await storeLogs(...descriptions);
    return [...computeAtOnce(dateSensorLogs(logs)).values()].flat();
  }

  test.each([
    ["one offset verifies both", [FIRST, SECOND], [null, null]],
    [
      "a changed offset makes the later one uncertain",
      [FIRST, { ...SECOND, offset: 7200 }],
      [null, DISAGREE],
    ],
    [
      "a first download need not reach the start",
      [{ ...FIRST, startPosition: null }],
      [null],
    ],
    [
      "a later one must",
      [FIRST, { ...SECOND, startPosition: null }],
      [null, "unfinishedDownload"],
    ],
    [
      "unless its records have a counter",
      [
        FIRST,
        { ...SECOND, startPosition: null, traits: { numbering: "counter" } },
      ],
      [null, null],
    ],
    [
      "a failed check marks only its own log",
      [FIRST, { ...SECOND, reading: { hasFailedCheck: true } }],
      [null, "failedCheck"],
    ],
    [
      "and only what follows the last check that passed",
      [
        {
          ...FIRST,
          earlierReadings: [buildReading(3, T + 1300)],
          reading: { hasFailedCheck: true },
        },
      ],
      [null, "failedCheck"],
    ],
    [
      "three visits confirm a log without a clock",
      [
        {
          ...CLOCKLESS,
          offset: T,
          earlierReadings: [-20_000, -10_000].map((time) =>
            buildReading(time + 1, time, T),
          ),
        },
        { ...CLOCKLESS, offset: T - DAY_SECONDS },
      ],
      [null, DISAGREE],
    ],
    [
      "the reading of an empty sensor can contradict a log",
      [{ ...FIRST, offset: 1000 }, WITHOUT_RECORDS],
      [DISAGREE],
    ],
    [
      "that of a download which was cut at once cannot",
      [
        { ...FIRST, offset: 1000 },
        { ...WITHOUT_RECORDS, startPosition: null },
      ],
      [null],
    ],
    [
      "without a clock, each has its own offset",
      [
        { ...CLOCKLESS, offset: T },
        { ...CLOCKLESS, offset: T + DAY_SECONDS },
      ],
      [null, null],
    ],
    [
      "without a clock, both are uncertain if the later one is older",
      [
        { ...CLOCKLESS, offset: T },
        { ...CLOCKLESS, offset: T - DAY_SECONDS },
      ],
      [DISAGREE, DISAGREE],
    ],
  ])("%s", async (_rule, descriptions, expectedCauses) => {
    const runs = await computeRuns(descriptions);
    expect(runs.map(({ doubt }) => doubt?.cause ?? null)).toEqual(
      expectedCauses,
    );
  });

  test.each([
    [0, 0],
    [1000, 7200],
  ])(
    "after an offset of %p s, a log that is read with one of 7200 s is shifted by %p s",
    async (offset, shift) => {
      const runs = await computeRuns([
        { ...FIRST, offset },
        { ...SECOND, offset: 7200 },
      ]);
      expect(runs[1]).toMatchObject({
        first: { position: 0 },
        span: { from: SECOND.stamps[0] + shift },
      });
    },
  );

  test("a record that holds a range is dated to the start of its interval", async () => {
    expect(
      await computeRuns([{ ...FIRST, traits: { rangeSeconds: 600 } }]),
    ).toMatchObject([{ span: { from: T - 600, to: T + 1800 } }]);
  });
});
